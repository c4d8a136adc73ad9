import { getItemStateAtMeeting } from '@chalkline/domain/itemHistory';
import { isRecurringType, MAIN_SERIES_TYPE } from '@chalkline/domain/series';
import { getCachedValue, setCachedValue } from './cachedValues.js';
import { loadEntriesByItemId, saveMeetingEntry } from './itemEntries.js';
import { listItemsOfMinutes } from './meetingItems.js';
import { deleteRecord, restoreRecord } from './records.js';
import { findPreviousMinutes, hasEarlierUnprocessedMinutes } from './series.js';

const PENDING_MINUTES_KEY = 'minutesAwaitingItems';

// An item belongs to the series that raised it, or, once those minutes are deleted, to the one
// that first carried it. Its one parameter is the type for an item that no minutes list.
const SERIES_TYPE_OF_ITEM = `COALESCE(
  (SELECT type FROM minutes WHERE id = openItems.minutesId),
  (SELECT type FROM openItemEntries AS entries JOIN minutes ON minutes.id = entries.minutesId
   WHERE openItemId = openItems.id AND entries.deletedAt IS NULL ORDER BY heldAt LIMIT 1),
  ?)`;

/** Lists the earlier items of the series that `minutes` neither carry nor have had removed. */
function listCandidateItems(reader, { id, projectId, type, heldAt }, previousItemIds) {
  return reader.getAll(
    `SELECT * FROM openItems
     WHERE projectId = ? AND deletedAt IS NULL AND createdAt <= ? AND minutesId IS NOT ?
       AND id NOT IN (SELECT openItemId FROM openItemEntries WHERE minutesId = ? AND kind = 'carried')
       AND (id IN (SELECT value FROM json_each(?))
         OR ((doneAt IS NULL OR doneAt > ?) AND ${SERIES_TYPE_OF_ITEM} = ?))`,
    [projectId, heldAt, id, id, JSON.stringify(previousItemIds), heldAt, MAIN_SERIES_TYPE, type],
  );
}

/**
 * Makes `minutes` carry the items that were open at their meeting, and once more those that were
 * done since the previous one. A repeat adds only the missing items.
 */
export async function carryOpenItems(transaction, minutes) {
  if (!isRecurringType(minutes.type)) return;
  const previousMinutes = await findPreviousMinutes(transaction, minutes);
  const previousItems = previousMinutes
    ? await listItemsOfMinutes(transaction, previousMinutes.id)
    : [];
  const previousItemIds = previousItems.map(({ id }) => id);
  const openItems = await listCandidateItems(transaction, minutes, previousItemIds);
  const entriesByItemId = await loadEntriesByItemId(transaction, openItems);

  for (const openItem of openItems) {
    const entries = entriesByItemId.get(openItem.id);
    const wasOpenAt = (meeting) =>
      getItemStateAtMeeting({ openItem, entries, minutes: meeting }).status !== 'done';
    const wasOpenPreviously = previousItemIds.includes(openItem.id) && wasOpenAt(previousMinutes);
    if (wasOpenPreviously || wasOpenAt(minutes)) {
      await saveMeetingEntry(transaction, minutes, { openItemId: openItem.id, kind: 'carried' });
    }
  }
}

/**
 * Prepares `minutesId` for the series of `projectId` and `type`: drops the entries that carry items
 * of another series, and restores those of this one with their notes. An item that the meeting
 * noted, moved or completed stays as long as the project does. Call it before the minutes are updated.
 */
export async function switchCarriedEntries(transaction, minutesId, { projectId, type }) {
  const entries = await transaction.getAll(
    `SELECT carried.id, projectId, ${SERIES_TYPE_OF_ITEM} AS seriesType,
       EXISTS (SELECT 1 FROM openItemEntries
         WHERE minutesId = carried.minutesId AND openItemId = openItems.id AND deletedAt IS NULL
           AND (kind != 'carried' OR note IS NOT NULL)) AS isDiscussed
     FROM openItemEntries AS carried JOIN openItems ON openItems.id = carried.openItemId
     WHERE carried.minutesId = ? AND carried.kind = 'carried' AND openItems.deletedAt IS NULL`,
    [MAIN_SERIES_TYPE, minutesId],
  );
  for (const entry of entries) {
    const isKept =
      entry.projectId === projectId && (entry.seriesType === type || entry.isDiscussed);
    if (isKept) await restoreRecord(transaction, 'openItemEntry', entry.id);
    else await deleteRecord(transaction, 'openItemEntry', entry.id);
  }
}

/** The items of earlier minutes can arrive after `minutesId` was created: see `carryLateItems`. */
export async function markAsAwaitingItems(transaction, minutesId) {
  const minutesIds = (await getCachedValue(transaction, PENDING_MINUTES_KEY)) ?? [];
  await setCachedValue(transaction, PENDING_MINUTES_KEY, [...minutesIds, minutesId]);
}

/**
 * Runs after a complete pull. Unsent minutes that were started offline, or while earlier ones were
 * still unprocessed, take over the items that have arrived since.
 */
export async function carryLateItems(transaction) {
  const minutesIds = await getCachedValue(transaction, PENDING_MINUTES_KEY);
  if (!minutesIds?.length) return;
  const drafts = await transaction.getAll(
    `SELECT * FROM minutes WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL
       AND projectId IN (SELECT id FROM projects WHERE deletedAt IS NULL)
       AND NOT EXISTS (SELECT 1 FROM sentVersions WHERE minutesId = minutes.id)
     ORDER BY heldAt`,
    [JSON.stringify(minutesIds)],
  );
  const pendingIds = [];
  for (const minutes of drafts) {
    await carryOpenItems(transaction, minutes);
    if (await hasEarlierUnprocessedMinutes(transaction, minutes)) pendingIds.push(minutes.id);
  }
  await setCachedValue(transaction, PENDING_MINUTES_KEY, pendingIds);
}
