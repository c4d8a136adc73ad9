import { findOwnerFirm } from '@chalkline/domain/owners';
import { NO_SPEAKERS, resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { encodeDistinctIds } from './rows.js';
import { getSpeakerNames, loadSpeakerNames } from './speakerNames.js';

async function loadPeople(reader, projectIds) {
  const rows = await reader.getAll(
    `SELECT projectId, json_group_array(json_object('name', name, 'firm', firm)) AS people
     FROM people WHERE deletedAt IS NULL AND projectId IN (SELECT value FROM json_each(?))
     GROUP BY projectId`,
    [encodeDistinctIds(projectIds)],
  );
  return new Map(rows.map(({ projectId, people }) => [projectId, JSON.parse(people)]));
}

/** Adds `displayTitle`, `ownerName` and `firm` to each of `openItems`. */
export async function addDisplayTexts(reader, openItems) {
  const minutesIds = openItems.map(({ minutesId }) => minutesId);
  const projectIds = openItems.map(({ projectId }) => projectId);
  const speakersByMinutesId = await loadSpeakerNames(reader, minutesIds);
  const peopleByProjectId = await loadPeople(reader, projectIds);
  const firmCache = new Map();

  function getFirm(projectId, ownerName) {
    const cacheKey = `${projectId}/${ownerName}`;
    if (!firmCache.has(cacheKey)) {
      firmCache.set(cacheKey, findOwnerFirm(ownerName, peopleByProjectId.get(projectId) ?? []));
    }
    return firmCache.get(cacheKey);
  }

  return openItems.map((openItem) => {
    const { projectId, minutesId, title, owner } = openItem;
    const { speakerNames, language } = speakersByMinutesId.get(minutesId) ?? NO_SPEAKERS;
    const ownerName = resolveSpeakerLabels(owner ?? '', speakerNames, language).trim() || null;
    return {
      ...openItem,
      displayTitle: resolveSpeakerLabels(title, speakerNames, language),
      ownerName,
      firm: ownerName && getFirm(projectId, ownerName),
    };
  });
}

/** Returns the `entries` of `openItem` with the speaker labels in `previousOwner` resolved. */
export async function resolvePreviousOwners(reader, openItem, entries) {
  if (!entries.some(({ previousOwner }) => previousOwner)) return entries;
  const { speakerNames, language } = await getSpeakerNames(reader, openItem.minutesId);
  return entries.map(({ previousOwner, ...entry }) => ({
    ...entry,
    previousOwner: previousOwner && resolveSpeakerLabels(previousOwner, speakerNames, language),
  }));
}
