import { expect, test } from 'vitest';
import {
  getOpenItemPage,
  listFilterOptions,
  listOpenItems,
} from '../../mobile/src/db/openItemList.js';
import { createRecord, deleteRecord, updateRecord } from '../../mobile/src/db/records.js';
import { getHeldAt, useProjectDatabase } from '../support/useProjectDatabase.js';
import { buildProject } from '../sync/support/records.js';

const project = useProjectDatabase();
const { runQuery, runMutation, addMinutes, addItem, addPerson, addServerRecord } = project;

const listNumbers = async (filters) =>
  (await runQuery(listOpenItems, filters)).map(({ number }) => number);

test('numbers are in natural order', async () => {
  for (const number of ['A-10', '10.01', 'a-2', '2.10', '02.9']) await addItem({ number });
  expect(await listNumbers()).toEqual(['02.9', '2.10', '10.01', 'a-2', 'A-10']);
});

test('spellings of a name are one owner', async () => {
  for (const owner of ['Müller', ' müller', 'Mu\u0308ller']) await addItem({ owner });
  expect(await runQuery(listFilterOptions, { filterName: 'owner', filters: {} })).toMatchObject([
    { itemCount: 3 },
  ]);
});

test('the owner follows a later change of the speaker mapping', async () => {
  const minutesId = await addMinutes(1);
  const speakerId = await addServerRecord('speaker', { minutesId, label: 'Speaker 2' });
  await addItem({ minutesId, owner: 'Speaker 2' });
  await listNumbers();
  await runMutation(updateRecord, 'speaker', speakerId, {
    personId: await addPerson({ name: 'Anna' }),
  });
  expect(await listNumbers({ owner: 'anna' })).toEqual(['01.01']);
});

test('the firm follows a later change of the person', async () => {
  const personId = await addPerson({ name: 'Anna Müller', firm: 'Nordbau' });
  await addItem({ number: '1', owner: 'Anna Müller' });
  await listNumbers();
  await runMutation(updateRecord, 'person', personId, { firm: 'Südbau' });
  expect(await listNumbers({ firm: 'SÜDBAU' })).toEqual(['1']);
});

test('filters combine', async () => {
  await addItem({ number: '1', owner: 'Anna', dueDate: '2025-01-09' });
  await addItem({ number: '2', owner: 'Anna', dueDate: '2025-01-10' });
  await addItem({ number: '3', owner: 'Ben', dueDate: '2025-01-09' });
  expect(await listNumbers({ owner: 'Anna', isOverdue: true, today: '2025-01-10' })).toEqual(['1']);
});

test.each(['facade', 'DÄMMUNG', 'strasse 50%'])('the search finds "%s"', async (searchText) => {
  await addItem({ number: '1', title: 'Façade: 50% Wärmedämmung', location: 'Kaistraße' });
  await addItem({ number: '2', title: 'Strasse: 500 kerbs' });
  expect(await listNumbers({ searchText })).toEqual(['1']);
});

test('done items are listed only on request', async () => {
  await addItem({ number: '1', doneAt: getHeldAt(1) });
  expect([await listNumbers(), await listNumbers({ includesDone: true })]).toEqual([[], ['1']]);
});

test('a deleted item is not listed', async () => {
  const openItemId = await addItem();
  await listNumbers();
  await runMutation(deleteRecord, 'openItem', openItemId);
  expect(await listNumbers()).toEqual([]);
});

test('the items of a deleted project are not listed', async () => {
  await addItem();
  await runMutation(deleteRecord, 'project', project.id);
  expect(await listNumbers()).toEqual([]);
});

test('a page runs through the projects by name, and counts the rest', async () => {
  const projectId = await runMutation(createRecord, 'project', {
    ...buildProject(),
    name: 'Ärztehaus',
  });
  for (const number of ['1', '2']) await addItem({ number });
  await addItem({ projectId, number: '9' });
  expect(await runQuery(getOpenItemPage, { filters: {}, limit: 2 })).toMatchObject({
    openItems: [{ number: '9' }, { number: '1' }],
    totalCount: 3,
  });
});
