import { carryOpenItems } from './carriedItems.js';
import { describeDetachment, partitionRaisedItems } from './detachItems.js';
import { findLatestVersion } from './objections.js';
import { findOrCreatePerson } from './people.js';
import { applyChanges } from './recordChanges.js';
import {
  createRecord,
  deleteRecord,
  getRecord,
  listRecords,
  restoreRecord,
  updateRecord,
} from './records.js';
import { getNextSequenceNumber, listLaterDrafts } from './series.js';

// `move` is `{ minutesId, projectId }`, with the id of the target project.

async function updateMatchingRecords(transaction, entityName, where, fields) {
  for (const { id } of await listRecords(transaction, entityName, where)) {
    await updateRecord(transaction, entityName, id, fields);
  }
}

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

/** An item that other minutes carry stays in its project, and the moved minutes get a copy. */
async function moveRaisedItems(transaction, { minutesId, projectId }) {
  const { carriedItems, uncarriedItems } = await partitionRaisedItems(transaction, minutesId);
  for (const { id: openItemId } of uncarriedItems) {
    await updateRecord(transaction, 'openItem', openItemId, { projectId });
    await updateMatchingRecords(transaction, 'attachment', { openItemId }, { projectId });
  }
  await applyChanges(transaction, await describeDetachment(transaction, minutesId, carriedItems));
  for (const { id: openItemId, deletedAt, ...fields } of carriedItems) {
    const copyId = await createRecord(transaction, 'openItem', { ...fields, projectId });
    await updateMatchingRecords(
      transaction,
      'attachment',
      { minutesId, openItemId },
      { openItemId: copyId },
    );
  }
}

/** Drops the entries for items that stay behind. Moving back restores them, with their notes. */
async function moveItemEntries(transaction, { minutesId, projectId }) {
  const entries = await transaction.getAll(
    `SELECT entries.id, openItems.projectId FROM openItemEntries AS entries
     JOIN openItems ON openItems.id = openItemId
     WHERE entries.minutesId = ? AND entries.kind = 'carried'`,
    [minutesId],
  );
  for (const entry of entries) {
    if (entry.projectId === projectId) await restoreRecord(transaction, 'openItemEntry', entry.id);
    else await deleteRecord(transaction, 'openItemEntry', entry.id);
  }
}

/** Moves minutes to another project. Minutes that were issued keep their number and their items. */
export async function moveMinutes(transaction, move) {
  const { minutesId, projectId } = move;
  const storedMinutes = await getRecord(transaction, 'minutes', minutesId);
  if (storedMinutes.projectId === projectId) return;
  const project = await getRecord(transaction, 'project', projectId);
  const isIssued = Boolean(await findLatestVersion(transaction, minutesId));
  const sequenceNumber = isIssued
    ? storedMinutes.sequenceNumber
    : await getNextSequenceNumber(transaction, project, storedMinutes.type);

  await updateRecord(transaction, 'minutes', minutesId, { projectId, sequenceNumber });
  await movePeople(transaction, move);
  await moveRaisedItems(transaction, move);
  await updateMatchingRecords(transaction, 'attachment', { minutesId }, { projectId });
  await updateMatchingRecords(
    transaction,
    'suggestion',
    { minutesId, kind: 'update', state: 'pending' },
    { state: 'dismissed' },
  );

  const minutes = await getRecord(transaction, 'minutes', minutesId);
  if (!isIssued) {
    await moveItemEntries(transaction, move);
    await updateMatchingRecords(
      transaction,
      'objection',
      { reportedInMinutesId: minutesId },
      { reportedInMinutesId: null },
    );
    await carryOpenItems(transaction, minutes);
  }
  for (const laterMinutes of await listLaterDrafts(transaction, minutes)) {
    await carryOpenItems(transaction, laterMinutes);
  }
}
