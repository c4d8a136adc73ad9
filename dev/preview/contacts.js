import { PEOPLE } from '../sample/project.js';
import { makeInterceptable } from './makeInterceptable.js';

async function listContacts() {
  return Object.entries(PEOPLE).map(([id, { name, firm, role, email = null }]) => ({
    id,
    name,
    firm,
    role,
    email,
  }));
}

/** A browser has no address book, so the preview offers the people of the sample project. */
export const contacts = { listContacts: makeInterceptable(listContacts) };
