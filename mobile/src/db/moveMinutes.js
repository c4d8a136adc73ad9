import { getItemStateAtMeeting } from '@chalkline/domain/itemHistory';
import { changeSeries } from './changeSeries.js';
import { describeDetachment, partitionRaisedItems } from './detachItems.js';
import { listItemEntries } from './itemEntries.js';
import { findOrCreatePerson } from './people.js';
import { applyChanges } from './recordChanges.js';
import {
  createRecord,
  getRecord,
  listRecords,
  updateMatchingRecords,
  updateRecord,
} from './records.js';

// `move` is `{ minutesId, projectId }`, with the id of the target project.

/** People belong to a project, so attendees and speakers get their match in the target project. */
async function movePeople(transaction, { minutesId, projectId }) {
  for (const entityName of ['attendee', 'speaker']) {
    for (const record of await listRecords(transaction, entityName, { minutesId })) {
      if (!record.personId) continue;
      const person = await getRecord(transaction, 'person', record.personId);
      const personId = await findOrCreatePerson(transaction, { ...person, projectId });
      await updateRecord(transaction, entityName, record.id, { personId });
    }
  }
}

/** Returns the id of a copy of the item as it stood at the meeting, without its later history. */
async function copyItem(transaction, { id, deletedAt, ...openItem }, { minutesId, projectId }) {
  const minutes = await getRecord(transaction, 'minutes', minutesId);
  const entries = await listItemEntries(transaction, id);
  const { status, owner, dueDate } = getItemStateAtMeeting({ openItem, entries, minutes });
  const doneAt = status === 'done' ? minutes.heldAt : null;
  return createRecord(transaction, 'openItem', { ...openItem, projectId, owner, dueDate, doneAt });
}

/** An item that other minutes carry stays in its project, and the moved minutes get a copy. */
async function moveRaisedItems(transaction, { minutesId, projectId }) {
  const { carriedItems, uncarriedItems } = await partitionRaisedItems(transaction, minutesId);
  for (const { id: openItemId } of uncarriedItems) {
    await updateRecord(transaction, 'openItem', openItemId, { projectId });
    await updateMatchingRecords(transaction, 'attachment', { openItemId }, { projectId });
  }
  await applyChanges(transaction, await describeDetachment(transaction, minutesId, carriedItems));
  for (const openItem of carriedItems) {
    const copyId = await copyItem(transaction, openItem, { minutesId, projectId });
    const where = { minutesId, openItemId: openItem.id };
    await updateMatchingRecords(transaction, 'attachment', where, { openItemId: copyId });
  }
}

export async function moveMinutes(transaction, move) {
  const { minutesId, projectId } = move;
  const storedMinutes = await getRecord(transaction, 'minutes', minutesId);
  if (storedMinutes.projectId === projectId) return;

  await movePeople(transaction, move);
  await moveRaisedItems(transaction, move);
  await updateMatchingRecords(transaction, 'attachment', { minutesId }, { projectId });
  const pendingUpdates = { minutesId, kind: 'update', state: 'pending' };
  await updateMatchingRecords(transaction, 'suggestion', pendingUpdates, { state: 'dismissed' });
  await changeSeries(transaction, storedMinutes, { projectId });
}
