import { getItemStateAtMeeting, splitEntriesAtMeeting } from '@chalkline/domain/itemHistory';
import { getComparisonKey } from '@chalkline/domain/openItems';
import { sortNaturally } from '@chalkline/domain/searchText';
import { loadEntriesByItemId } from './itemEntries.js';
import { addDisplayTexts } from './itemTexts.js';
import { getRecord, listRecords } from './records.js';
import { decodeRow } from './rows.js';

/**
 * Lists the live items of `minutesId`, each with its original `heading`: the carried ones by
 * number, then the raised ones in their order.
 */
export async function listItemsOfMinutes(reader, minutesId) {
  // The agenda item may belong to deleted minutes.
  const rows = await reader.getAll(
    `SELECT openItems.*, NULLIF(agendaItems.heading, '') AS heading FROM openItems
     LEFT JOIN agendaItems ON agendaItems.id = agendaItemId AND agendaItems.deletedAt IS NULL
     WHERE openItems.deletedAt IS NULL AND (openItems.minutesId = ? OR openItems.id IN (
       SELECT openItemId FROM openItemEntries
       WHERE minutesId = ? AND kind = 'carried' AND deletedAt IS NULL))
     ORDER BY openItems."order", openItems.rowid`,
    [minutesId, minutesId],
  );
  const openItems = rows.map((row) => decodeRow('openItem', row));
  const carriedItems = openItems.filter((openItem) => openItem.minutesId !== minutesId);
  const raisedItems = openItems.filter((openItem) => openItem.minutesId === minutesId);
  return [...sortNaturally(carriedItems, 'number'), ...raisedItems];
}

/** Returns the one of `agendaItems` under which an item of `listItemsOfMinutes` is filed. */
export function findAgendaItem(agendaItems, openItem) {
  const ownAgendaItem = agendaItems.find(({ id }) => id === openItem.agendaItemId);
  if (ownAgendaItem || !openItem.heading) return ownAgendaItem;
  const headingKey = getComparisonKey(openItem.heading);
  return agendaItems.find(({ heading }) => getComparisonKey(heading) === headingKey);
}

/**
 * Lists the items of `listItemsOfMinutes` as they stood at the meeting.
 * Each is its record with `displayTitle`, `ownerName`, `firm`, `isCarried`, `heading`, the
 * `agendaItemId` of these minutes (or null), its `state` at the meeting, the `carriedEntryId` that
 * holds the note, `hasLaterEntries` and `isReassignedLater`.
 */
export async function listMeetingItems(reader, minutesId) {
  const minutes = await getRecord(reader, 'minutes', minutesId);
  if (!minutes) return [];
  const agendaItems = await listRecords(reader, 'agendaItem', { minutesId });
  const openItems = await listItemsOfMinutes(reader, minutesId);
  const entriesByItemId = await loadEntriesByItemId(reader, openItems);

  const meetingItems = openItems.map((openItem) => {
    const entries = entriesByItemId.get(openItem.id);
    const meetingEntries = entries.filter((entry) => entry.minutesId === minutesId);
    const isCarried = openItem.minutesId !== minutesId;
    const state = getItemStateAtMeeting({ openItem, entries, minutes });
    return {
      ...openItem,
      owner: state.owner,
      isReassignedLater: state.owner !== openItem.owner,
      isCarried,
      agendaItemId: findAgendaItem(agendaItems, openItem)?.id ?? null,
      state,
      carriedEntryId: meetingEntries.find(({ kind }) => kind === 'carried')?.id ?? null,
      hasLaterEntries: splitEntriesAtMeeting(entries, minutes).laterEntries.length > 0,
      // What this meeting said about the item.
      segmentIds: isCarried
        ? meetingEntries.flatMap(({ segmentIds }) => segmentIds)
        : openItem.segmentIds,
    };
  });
  return addDisplayTexts(reader, meetingItems);
}
