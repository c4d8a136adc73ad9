import { AppError } from '@chalkline/domain/errors';
import { describeDetachment } from './detachItems.js';
import { listItemEntries, saveMeetingEntry } from './itemEntries.js';
import { applyChanges, describeDelete } from './recordChanges.js';
import { deleteRecord, getRecord } from './records.js';
import { hasAnyVersion } from './versions.js';

const listCarryingMinutesIds = (entries) =>
  entries.filter(({ kind }) => kind === 'carried').map(({ minutesId }) => minutesId);

/** True once other minutes have been issued with the item, or have noted, moved or completed it. */
async function isUsedByOtherMinutes(reader, openItem) {
  const entries = (await listItemEntries(reader, openItem.id)).filter(
    ({ minutesId }) => minutesId && minutesId !== openItem.minutesId,
  );
  if (entries.some(({ kind, note }) => kind !== 'carried' || note)) return true;
  return hasAnyVersion(reader, listCarryingMinutesIds(entries));
}

/**
 * Takes an item out of the minutes that raised it, and deletes it unless other minutes use it.
 * Returns the changes that undo this.
 */
export async function removeRaisedItem(transaction, openItemId) {
  const openItem = await getRecord(transaction, 'openItem', openItemId);
  if (!(await isUsedByOtherMinutes(transaction, openItem))) {
    return applyChanges(transaction, [describeDelete('openItem', openItemId)]);
  }
  // The tombstone of an entry keeps these minutes from carrying the detached item.
  const minutes = await getRecord(transaction, 'minutes', openItem.minutesId);
  const entryId = await saveMeetingEntry(transaction, minutes, { openItemId, kind: 'carried' });
  await deleteRecord(transaction, 'openItemEntry', entryId);
  return applyChanges(transaction, await describeDetachment(transaction, minutes.id, [openItem]));
}

/** Deletes an item from the project and all its minutes, unless one of those has been issued. */
export async function deleteOpenItem(transaction, openItemId) {
  const { minutesId } = await getRecord(transaction, 'openItem', openItemId);
  const entries = await listItemEntries(transaction, openItemId);
  if (await hasAnyVersion(transaction, [minutesId, ...listCarryingMinutesIds(entries)])) {
    const message = `openItemId (${openItemId}) is listed by minutes that have a sent version`;
    throw new AppError('OPEN_ITEM_ISSUED', message);
  }
  await deleteRecord(transaction, 'openItem', openItemId);
}
