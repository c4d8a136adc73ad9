import { deriveId } from '@chalkline/domain/ids';
import { findOrCreatePerson } from './people.js';
import { getNextOrder } from './recordChanges.js';
import { createRecord, getRecord, listRecords } from './records.js';

/** A person who was removed from the project's directory stays an attendee. */
export function listAttendees(reader, minutesId) {
  return reader.getAll(
    `SELECT attendees.id, personId, presence, name, firm, role
     FROM attendees JOIN people ON people.id = personId
     WHERE minutesId = ? AND attendees.deletedAt IS NULL ORDER BY "order", attendees.rowid`,
    [minutesId],
  );
}

/** Adds the person with `personId`, or else the one called `name`. Returns the person's id. */
export async function addAttendee(transaction, { minutesId, personId: givenPersonId, name }) {
  const { projectId } = await getRecord(transaction, 'minutes', minutesId);
  const personId = givenPersonId ?? (await findOrCreatePerson(transaction, { projectId, name }));
  const attendees = await listRecords(transaction, 'attendee', { minutesId });
  if (attendees.some((attendee) => attendee.personId === personId)) return personId;

  await createRecord(transaction, 'attendee', {
    id: deriveId(minutesId, 'attendee', personId),
    minutesId,
    personId,
    presence: 'present',
    order: getNextOrder(attendees),
  });
  return personId;
}
