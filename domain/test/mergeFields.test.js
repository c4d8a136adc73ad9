import { expect, test } from 'vitest';
import { ENTITIES } from '../src/entities.js';
import {
  convertCreateToUpdate,
  hasTypedText,
  listContainers,
  mergeFields,
} from '../src/mergeFields.js';

const { openItem } = ENTITIES;

test('text that an edit overwrites without having seen it is a conflict', () => {
  const edit = { fields: { title: 'Second' }, previous: { title: 'Original' } };
  expect(mergeFields(openItem, { title: 'First' }, edit)).toEqual({
    changedFields: { title: 'Second' },
    conflicts: [{ fieldName: 'title', text: 'First' }],
  });
});

test.each([
  ['the previous value', 'Original'],
  ['the new value', 'Second'],
  ['empty', ''],
])('current text that is %s is no conflict', (_description, title) => {
  const edit = { fields: { title: 'Second' }, previous: { title: 'Original' } };
  expect(mergeFields(openItem, { title }, edit).conflicts).toEqual([]);
});

test('an overwritten date is no conflict', () => {
  const edit = { fields: { dueDate: '2026-03-20' }, previous: { dueDate: null } };
  expect(mergeFields(openItem, { dueDate: '2026-03-13' }, edit).conflicts).toEqual([]);
});

test('a repeated create leaves out the fields that have their default value', () => {
  const { fields } = convertCreateToUpdate(openItem, { title: '', owner: 'Gary', segmentIds: [] });
  expect(fields).toEqual({ owner: 'Gary' });
});

test.each([
  [{ title: 'Reseal the outlet' }, true],
  [{ title: '' }, false],
  [{ order: 2 }, false],
])('hasTypedText of %j is %s', (fields, expected) => {
  expect(hasTypedText(openItem, fields)).toBe(expected);
});

test('the containers of a record are its parent and its minutes', () => {
  const record = { projectId: 'project-1', minutesId: 'minutes-1', agendaItemId: 'agenda-1' };
  expect(listContainers(openItem, record)).toEqual([
    { entityName: 'project', id: 'project-1' },
    { entityName: 'minutes', id: 'minutes-1' },
  ]);
});
