import { isReassignmentEntry } from '@chalkline/domain/itemHistory';
import { resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { loadEntriesByItemId } from './itemEntries.js';
import { describeUpdate } from './recordChanges.js';
import { listRecords } from './records.js';
import { getSpeakerNames } from './speakerNames.js';

/** Splits the items that `minutesId` raised by whether other live minutes carry them. */
export async function partitionRaisedItems(reader, minutesId) {
  const rows = await reader.getAll(
    `SELECT DISTINCT openItemId FROM openItems
     JOIN openItemEntries AS entries ON entries.openItemId = openItems.id
     JOIN minutes ON minutes.id = entries.minutesId
     WHERE openItems.minutesId = ? AND entries.minutesId != openItems.minutesId
       AND entries.kind = 'carried' AND entries.deletedAt IS NULL AND minutes.deletedAt IS NULL`,
    [minutesId],
  );
  const carriedIds = new Set(rows.map(({ openItemId }) => openItemId));
  const items = await listRecords(reader, 'openItem', { minutesId });
  return {
    carriedItems: items.filter(({ id }) => carriedIds.has(id)),
    uncarriedItems: items.filter(({ id }) => !carriedIds.has(id)),
  };
}

/** Returns the changes that make `items` independent of `minutesId` and of its speaker labels. */
export async function describeDetachment(reader, minutesId, items) {
  const { speakerNames, language } = await getSpeakerNames(reader, minutesId);
  const resolveText = (text) => text && resolveSpeakerLabels(text, speakerNames, language);
  const itemChanges = items.map(({ id, title, owner }) =>
    describeUpdate('openItem', id, {
      minutesId: null,
      title: resolveText(title),
      owner: resolveText(owner),
    }),
  );
  const entries = [...(await loadEntriesByItemId(reader, items)).values()].flat();
  const entryChanges = entries
    .filter(isReassignmentEntry)
    .map(({ id, previousOwner }) =>
      describeUpdate('openItemEntry', id, { previousOwner: resolveText(previousOwner) }),
    );
  return [...itemChanges, ...entryChanges];
}
