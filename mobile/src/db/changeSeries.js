import { getMinutesType } from '@chalkline/domain/minutesTypes';
import { isRecurringType } from '@chalkline/domain/series';
import { carryOpenItems, switchCarriedEntries } from './carriedItems.js';
import { assignUnreportedObjections } from './objections.js';
import { getRecord, updateMatchingRecords, updateRecord } from './records.js';
import { getNextSequenceNumber, listLaterDrafts } from './series.js';
import { findLatestVersion } from './versions.js';

async function moveDraftToSeries(transaction, minutes, fields) {
  const project = await getRecord(transaction, 'project', minutes.projectId);
  const sequenceNumber = await getNextSequenceNumber(transaction, project, minutes.type);
  await switchCarriedEntries(transaction, minutes.id, minutes);
  await updateRecord(transaction, 'minutes', minutes.id, { ...fields, sequenceNumber });
  await carryOpenItems(transaction, minutes);

  const where = { reportedInMinutesId: minutes.id };
  await updateMatchingRecords(transaction, 'objection', where, { reportedInMinutesId: null });
  if (isRecurringType(minutes.type)) await assignUnreportedObjections(transaction, minutes);
}

/**
 * Sets `fields` that hold another `projectId` or `type`. Unsent minutes take the number, the items
 * and the objections of their new series. Minutes that were issued keep theirs.
 */
export async function changeSeries(transaction, storedMinutes, fields) {
  const minutes = { ...storedMinutes, ...fields };
  if (await findLatestVersion(transaction, minutes.id)) {
    await updateRecord(transaction, 'minutes', minutes.id, fields);
  } else {
    await moveDraftToSeries(transaction, minutes, fields);
  }
  for (const laterMinutes of await listLaterDrafts(transaction, minutes)) {
    await carryOpenItems(transaction, laterMinutes);
  }
}

export async function changeMinutesType(transaction, { minutesId, type }) {
  const storedMinutes = await getRecord(transaction, 'minutes', minutesId);
  if (storedMinutes.type === type) return;
  const typeName = getMinutesType(type).isNameable ? storedMinutes.typeName : null;
  await changeSeries(transaction, storedMinutes, { type, typeName });
}
