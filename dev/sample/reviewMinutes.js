import { enqueueFileUpload, getFilePath } from '../../mobile/src/db/files.js';
import { saveMeetingEntry } from '../../mobile/src/db/itemEntries.js';
import { findOrCreatePerson } from '../../mobile/src/db/people.js';
import { createRecord, listRecords, updateRecord } from '../../mobile/src/db/records.js';
import { acceptUpdateProposal } from '../../mobile/src/db/updateProposals.js';
import { getMediaUrl, listTurns, PEOPLE } from './project.js';

/** Queues a picture of media/ for upload, and returns its key. */
export async function storeMediaFile({ device, mediaDirectory }, transaction, fileName) {
  const key = transaction.createId();
  await device.files.importFile(getMediaUrl(fileName), getFilePath(mediaDirectory, key));
  await enqueueFileUpload(transaction, { key, kind: 'picture' });
  return key;
}

async function findItem(reader, { projectId }, number) {
  const [openItem] = await listRecords(reader, 'openItem', { projectId, number });
  return openItem;
}

// Later minutes start with the attendees of the first.
async function assignPeople(transaction, { id: minutesId, projectId }) {
  const hasAttendees = (await listRecords(transaction, 'attendee', { minutesId })).length > 0;
  const speakers = await listRecords(transaction, 'speaker', { minutesId });
  for (const [order, { presence, speakerLabel, ...person }] of Object.values(PEOPLE).entries()) {
    const personId = await findOrCreatePerson(transaction, { projectId, ...person });
    if (!hasAttendees) {
      await createRecord(transaction, 'attendee', { minutesId, personId, presence, order });
    }
    const speaker = speakers.find(({ label }) => label === speakerLabel);
    if (speaker) await updateRecord(transaction, 'speaker', speaker.id, { personId });
  }
}

async function updateCarriedItems(transaction, minutes, meeting) {
  const mentions = listTurns(meeting).flatMap(({ update, remark }) => update ?? remark ?? []);
  for (const { number, change, note, isPending } of mentions) {
    const { id: openItemId } = await findItem(transaction, minutes, number);
    if (note) await saveMeetingEntry(transaction, minutes, { openItemId, kind: 'carried', note });
    if (!change || isPending) continue;
    const [{ id }] = await listRecords(transaction, 'suggestion', {
      minutesId: minutes.id,
      openItemId,
    });
    await acceptUpdateProposal(transaction, { suggestionId: id });
  }
}

async function attachPhoto(phone, transaction, minutes, { fileName, itemNumber, ...fields }) {
  const key = await storeMediaFile(phone, transaction, fileName);
  const {
    id: openItemId,
    projectId,
    agendaItemId,
  } = await findItem(transaction, minutes, itemNumber);
  await createRecord(transaction, 'attachment', {
    ...fields,
    projectId,
    minutesId: minutes.id,
    agendaItemId,
    openItemId,
    kind: 'photo',
    storageKey: key,
    displayKey: key,
    createdAt: minutes.heldAt,
  });
}

/** Does what the author does in the editor: names speakers, accepts proposals and adds a photo. */
export function reviewMinutes(phone, minutes, meeting) {
  return phone.database.runTransaction(async (transaction) => {
    await assignPeople(transaction, minutes);
    await updateCarriedItems(transaction, minutes, meeting);
    if (meeting.photo) await attachPhoto(phone, transaction, minutes, meeting.photo);
  });
}
