import { filterBySearchText, parseSearchText } from '@chalkline/domain/searchText';
import { resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { listNgramConditions } from './ngramFilter.js';
import { refreshOpenItemIndex } from './openItemIndex.js';
import { countUnindexedMinutes, LINE_QUERIES } from './searchIndex.js';
import { findBestSegment } from './searchSegments.js';
import { loadSpeakerNames } from './speakerNames.js';

// A finder takes `(database, { kind, words, limit })`, and returns the first matches of one kind.

const ARE_MINUTES_LIVE = `(SELECT minutes.deletedAt IS NULL AND projects.deletedAt IS NULL
  FROM minutes JOIN projects ON projects.id = projectId WHERE minutes.id = minutesId)`;

const buildWordsCondition = (columnName, words) =>
  words.map(() => `instr(${columnName}, ?)`).join(' AND ');

/** Adds its `minutes` to each of `matches`, and resolves the speaker labels in its texts. */
async function addMinutes(reader, matches) {
  const minutesIds = matches.map(({ minutesId }) => minutesId);
  const speakersByMinutesId = await loadSpeakerNames(reader, minutesIds);
  const allMinutes = await reader.getAll(
    `SELECT minutes.id, type, typeName, sequenceNumber, heldAt, timeZone, name AS projectName
     FROM minutes JOIN projects ON projects.id = projectId
     WHERE minutes.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(minutesIds)],
  );
  return matches.map((match) => {
    const { speakerNames, language } = speakersByMinutesId.get(match.minutesId);
    return {
      ...match,
      heading: resolveSpeakerLabels(match.heading, speakerNames, language),
      text: resolveSpeakerLabels(match.text, speakerNames, language),
      minutes: allMinutes.find(({ id }) => id === match.minutesId),
    };
  });
}

async function findProjects(database, { words, limit }) {
  const projects = await database.getAll(
    `SELECT id, name AS heading, concat_ws(' · ', clientName, siteAddress) AS text FROM projects
     WHERE deletedAt IS NULL ORDER BY createdAt DESC`,
  );
  return filterBySearchText(projects, ['heading', 'text'], words.join(' ')).slice(0, limit);
}

async function findLines(database, { kind, words, limit }) {
  const lines = await database.getAll(
    `SELECT lines.* FROM (
       SELECT recordId, heldAt FROM searchLines
       WHERE kind = ? AND ${buildWordsCondition('words', words)} AND ${ARE_MINUTES_LIVE}
       ORDER BY heldAt DESC, recordId DESC LIMIT ?
     ) CROSS JOIN (${LINE_QUERIES[kind]}) AS lines ON lines.id = recordId
     ORDER BY heldAt DESC, recordId DESC`,
    [kind, ...words, limit],
  );
  return addMinutes(database, lines);
}

async function findOpenItems(database, { words, limit }) {
  await refreshOpenItemIndex(database);
  return database.getAll(
    `SELECT openItems.id, number, displayTitle, ownerName, firm, location, openItems.dueDate,
       doneAt, name AS projectName
     FROM (
       SELECT * FROM openItemIndex
       WHERE ${buildWordsCondition('searchText', words)}
         AND projectId NOT IN (SELECT id FROM projects WHERE deletedAt IS NOT NULL)
       ORDER BY isDone, dueDate DESC LIMIT ?
     ) AS items
     CROSS JOIN openItems ON openItems.id = openItemId
     CROSS JOIN projects ON projects.id = items.projectId
     ORDER BY isDone, items.dueDate DESC, items.projectId, numberKey`,
    [...words, limit],
  );
}

/** A transcript matches as a whole, and is shown by its best segment. */
async function findTranscripts(database, { words, limit }) {
  const conditions = [
    ...listNgramConditions(words),
    buildWordsCondition('words', words),
    ARE_MINUTES_LIVE,
  ];
  const transcripts = await database.getAll(
    `SELECT minutesId FROM searchFilters CROSS JOIN searchTranscripts USING (minutesId)
     WHERE ${conditions.join(' AND ')} ORDER BY heldAt DESC LIMIT ?`,
    [...words, limit],
  );
  const segments = await Promise.all(
    transcripts.map(({ minutesId }) => findBestSegment(database, { minutesId, words })),
  );
  return addMinutes(database, segments.filter(Boolean));
}

const FINDERS = {
  project: findProjects,
  minutes: findLines,
  decision: findLines,
  openItem: findOpenItems,
  agendaItem: findLines,
  transcript: findTranscripts,
};

/**
 * Returns the `groups` that hold every word of `searchText`: up to `limit` matches of `kind`, or of
 * each kind where that is null. `unindexedCount` minutes are not covered yet.
 */
export async function searchRecords(database, { searchText, kind: selectedKind, limit }) {
  const unindexedCount = await countUnindexedMinutes(database);
  const words = parseSearchText(searchText);
  const groups = [];
  if (words.length === 0) return { words, groups, unindexedCount };
  for (const kind of selectedKind ? [selectedKind] : Object.keys(FINDERS)) {
    const matches = await FINDERS[kind](database, { kind, words, limit: limit + 1 });
    if (matches.length === 0) continue;
    groups.push({ kind, matches: matches.slice(0, limit), hasMore: matches.length > limit });
  }
  return { words, groups, unindexedCount };
}
