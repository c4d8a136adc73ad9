import { listProjectDecisions } from './decisions.js';
import { loadEntriesByItemId } from './itemEntries.js';
import { resolvePreviousOwners } from './itemTexts.js';
import { listOpenItems } from './openItemList.js';
import { getRecord, listRecords } from './records.js';
import { listVersionsWithDeliveries } from './versions.js';

const OF_LIVE_MINUTES = 'minutesId IN (SELECT id FROM liveMinutes)';
const WITH_LIVE_MINUTES = `WITH liveMinutes AS (
  SELECT id FROM minutes WHERE projectId = ? AND deletedAt IS NULL)`;
// The photo of an item outlives the minutes that raised the item.
const LIVE_ATTACHMENTS = `attachments WHERE projectId = ? AND deletedAt IS NULL AND (
  ${OF_LIVE_MINUTES} OR coalesce(minutesId, openItemId) IS NULL
  OR EXISTS (SELECT 1 FROM openItems WHERE id = openItemId AND deletedAt IS NULL))`;

/** Counts what the archive of `projectId` holds. */
export function countArchiveContents(reader, projectId) {
  return reader.getFirst(
    `${WITH_LIVE_MINUTES} SELECT
       (SELECT COUNT(*) FROM sentVersions WHERE ${OF_LIVE_MINUTES}) AS versionCount,
       (SELECT total(json_array_length(sentTo)) FROM sentVersions WHERE ${OF_LIVE_MINUTES})
         AS deliveryCount,
       (SELECT COUNT(*) FROM openItems WHERE projectId = ? AND deletedAt IS NULL) AS itemCount,
       (SELECT COUNT(*) FROM liveMinutes WHERE EXISTS (
         SELECT 1 FROM transcriptSegments WHERE minutesId = liveMinutes.id AND deletedAt IS NULL))
         AS transcriptCount,
       (SELECT COUNT(*) FROM ${LIVE_ATTACHMENTS}) AS photoCount,
       (SELECT COUNT(*) FROM liveMinutes WHERE id NOT IN (SELECT minutesId FROM sentVersions))
         AS unsentCount`,
    [projectId, projectId, projectId],
  );
}

/** Loads the records of a project's archive, except the transcripts, which are read one by one. */
export async function loadArchiveRecords(database, projectId) {
  const allMinutes = [];
  for (const minutes of await listRecords(database, 'minutes', { projectId })) {
    allMinutes.push({
      ...minutes,
      versions: (await listVersionsWithDeliveries(database, minutes.id)).reverse(),
      objections: await listRecords(database, 'objection', { minutesId: minutes.id }),
    });
  }
  const openItems = await listOpenItems(database, { projectId, includesDone: true });
  const entriesByItemId = await loadEntriesByItemId(database, openItems);
  for (const openItem of openItems) {
    const entries = entriesByItemId.get(openItem.id);
    entriesByItemId.set(openItem.id, await resolvePreviousOwners(database, openItem, entries));
  }
  return {
    project: await getRecord(database, 'project', projectId),
    allMinutes,
    openItems,
    entriesByItemId,
    decisions: await listProjectDecisions(database, projectId),
    attachments: await database.getAll(
      `${WITH_LIVE_MINUTES} SELECT * FROM ${LIVE_ATTACHMENTS} ORDER BY createdAt, id`,
      [projectId, projectId],
    ),
  };
}
