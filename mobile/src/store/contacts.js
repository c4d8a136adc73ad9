import { sortNaturally } from '@chalkline/domain/searchText';
import { baseApi } from './baseApi.js';

async function listContacts({ device }) {
  const contacts = await device.contacts.listContacts();
  return { isDenied: contacts === null, contacts: sortNaturally(contacts ?? [], 'name') };
}

export const { useListContactsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listContacts: build.query({ query: () => listContacts, keepUnusedDataFor: 0 }),
  }),
});
