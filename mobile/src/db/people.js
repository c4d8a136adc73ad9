import { MAX_NAME_LENGTH } from '@chalkline/domain/limits';
import { getComparisonKey } from '@chalkline/domain/openItems';
import { createRecord, listRecords, updateRecord } from './records.js';

const normalizeName = (text) => text?.trim().slice(0, MAX_NAME_LENGTH) || null;

/** Two entries with one name are one person, unless they name different firms. */
function isSamePerson(first, second) {
  const isEqual = (name) => getComparisonKey(first[name]) === getComparisonKey(second[name]);
  return isEqual('name') && (!first.firm || !second.firm || isEqual('firm'));
}

/** Returns the id of the project's person called `name`, and fills in that person's empty fields. */
export async function findOrCreatePerson(transaction, { projectId, name, firm, role, email }) {
  const fields = {
    name: normalizeName(name),
    firm: normalizeName(firm),
    role: normalizeName(role),
    email: email?.trim() || null,
  };
  const people = await listRecords(transaction, 'person', { projectId });
  const person = people.find((candidate) => fields.name && isSamePerson(candidate, fields));
  if (!person) return createRecord(transaction, 'person', { ...fields, projectId });
  await updateRecord(transaction, 'person', person.id, {
    firm: person.firm || fields.firm,
    role: person.role || fields.role,
    email: person.email || fields.email,
  });
  return person.id;
}

export async function importPeople(transaction, { projectId, contacts }) {
  for (const contact of contacts) await findOrCreatePerson(transaction, { ...contact, projectId });
}
