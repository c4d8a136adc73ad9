import { beforeEach, describe, expect, test } from 'vitest';
import { carryLateItems } from '../../mobile/src/db/carriedItems.js';
import { changeHeldAt } from '../../mobile/src/db/changeHeldAt.js';
import { changeMinutesType } from '../../mobile/src/db/changeSeries.js';
import { createMinutes } from '../../mobile/src/db/createMinutes.js';
import { setItemDueDate } from '../../mobile/src/db/itemChanges.js';
import { deleteOpenItem, removeRaisedItem } from '../../mobile/src/db/itemRemoval.js';
import { convertLine } from '../../mobile/src/db/minutesLines.js';
import { moveMinutes } from '../../mobile/src/db/moveMinutes.js';
import { applyChanges } from '../../mobile/src/db/recordChanges.js';
import { createRecord, getRecord, updateRecord } from '../../mobile/src/db/records.js';
import { getHeldAt, useProjectDatabase } from '../support/useProjectDatabase.js';
import { buildProject } from '../sync/support/records.js';

const project = useProjectDatabase();
let firstId;
let secondId;
let openItemId;

const listItemIds = async (minutesId) => (await project.listItems(minutesId)).map(({ id }) => id);
const changeType = (minutesId, type) => project.runMutation(changeMinutesType, { minutesId, type });

async function addNote(minutesId) {
  const [{ carriedEntryId }] = await project.listItems(minutesId);
  await project.runMutation(updateRecord, 'openItemEntry', carriedEntryId, { note: 'Ordered' });
}

beforeEach(async () => {
  firstId = await project.addMinutes(1);
  openItemId = await project.addItem({ minutesId: firstId, title: 'Fence', dueDate: '2025-01-10' });
  secondId = await project.addMinutes(3);
});

describe('removing an item from the minutes that raised it', () => {
  test('also removes it from a later draft that only lists it', async () => {
    await project.runMutation(removeRaisedItem, openItemId);
    expect(await listItemIds(secondId)).toEqual([]);
  });

  test.each([
    ['were sent', project.addVersion],
    ['have a note on it', addNote],
  ])('leaves it in later minutes that %s', async (description, prepareMinutes) => {
    await prepareMinutes(secondId);
    await project.runMutation(removeRaisedItem, openItemId);
    expect(await listItemIds(secondId)).toEqual([openItemId]);
  });

  test('by making it a decision leaves it in later sent minutes', async () => {
    await project.addVersion(secondId);
    await project.runMutation(convertLine, { entityName: 'openItem', id: openItemId });
    expect(await listItemIds(secondId)).toEqual([openItemId]);
  });

  test('lasts when those minutes get another date', async () => {
    await project.addVersion(secondId);
    await project.runMutation(removeRaisedItem, openItemId);
    await project.runMutation(changeHeldAt, firstId, getHeldAt(2));
    expect(await listItemIds(firstId)).toEqual([]);
  });

  test('can be undone after later minutes were sent', async () => {
    await project.addVersion(secondId);
    const expected = await project.listItems(firstId);
    await project.runMutation(
      applyChanges,
      await project.runMutation(removeRaisedItem, openItemId),
    );
    expect(await project.listItems(firstId)).toEqual(expected);
  });
});

describe('deleting an item', () => {
  test('removes it from unsent minutes', async () => {
    await project.runMutation(deleteOpenItem, openItemId);
    expect(await listItemIds(secondId)).toEqual([]);
  });

  test('is refused once sent minutes list it', async () => {
    await project.addVersion(secondId);
    await expect(project.runMutation(deleteOpenItem, openItemId)).rejects.toMatchObject({
      code: 'OPEN_ITEM_ISSUED',
    });
  });
});

describe('minutes that get another type', () => {
  test('take the next number of that type', async () => {
    const minutesId = await project.addMinutes(4, 'meeting');
    await changeType(minutesId, 'site_meeting');
    expect(await project.runQuery(getRecord, 'minutes', minutesId)).toMatchObject({
      sequenceNumber: 3,
    });
  });

  test('keep their number once they were sent', async () => {
    await project.addVersion(secondId);
    await changeType(secondId, 'meeting');
    expect(await project.runQuery(getRecord, 'minutes', secondId)).toMatchObject({
      sequenceNumber: 2,
    });
  });

  test('carry the items of that type', async () => {
    const minutesId = await project.addMinutes(4, 'meeting');
    await changeType(minutesId, 'site_meeting');
    expect(await listItemIds(minutesId)).toEqual([openItemId]);
  });

  test('drop the items of their former type', async () => {
    await changeType(secondId, 'acceptance');
    expect(await listItemIds(secondId)).toEqual([]);
  });

  test('keep an item on which they have a note', async () => {
    await addNote(secondId);
    await changeType(secondId, 'meeting');
    expect(await listItemIds(secondId)).toEqual([openItemId]);
  });

  test('get their items back with their former type', async () => {
    await changeType(secondId, 'meeting');
    await changeType(secondId, 'site_meeting');
    expect(await listItemIds(secondId)).toEqual([openItemId]);
  });
});

test('moved minutes keep the due date that was agreed at their meeting', async () => {
  await project.runMutation(setItemDueDate, {
    openItemId,
    minutesId: secondId,
    dueDate: '2025-02-14',
  });
  const projectId = await project.runMutation(createRecord, 'project', buildProject());
  await project.runMutation(moveMinutes, { minutesId: firstId, projectId });
  expect(await project.listItems(firstId)).toMatchObject([{ state: { dueDate: '2025-01-10' } }]);
});

test('an item added on site reaches minutes that were prepared ahead', async () => {
  const heldAt = new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString();
  const request = { projectId: project.id, type: 'site_meeting', heldAt };
  const minutesId = await project.runMutation(createMinutes, request);
  const siteItemId = await project.addItem({ title: 'Crack in the lintel' });
  expect(await listItemIds(minutesId)).toContain(siteItemId);
});

test('the drafted items of a meeting that is imported late reach a later draft', async () => {
  await project.runMutation(carryLateItems);
  const minutesId = await project.addMinutes(2);
  const item = { projectId: project.id, minutesId, number: '03.01', createdAt: getHeldAt(2) };
  const draftedItemId = await project.addServerRecord('openItem', item);
  await project.runMutation(carryLateItems);
  expect(await listItemIds(secondId)).toContain(draftedItemId);
});
