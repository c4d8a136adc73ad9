import { beforeEach, describe, expect, test } from 'vitest';
import { changeHeldAt } from '../../mobile/src/db/changeHeldAt.js';
import { deleteMinutes } from '../../mobile/src/db/deleteMinutes.js';
import { setItemDone, setItemDoneAt, setItemDueDate } from '../../mobile/src/db/itemChanges.js';
import { setItemOwner } from '../../mobile/src/db/itemOwner.js';
import { getOpenItemDetail } from '../../mobile/src/db/openItemDetail.js';
import { getRecord } from '../../mobile/src/db/records.js';
import { acceptUpdateProposal, revertUpdateProposal } from '../../mobile/src/db/updateProposals.js';
import { getHeldAt, useProjectDatabase } from '../support/useProjectDatabase.js';

const { runQuery, runMutation, addMinutes, addItem, addPerson, addServerRecord, listItems } =
  useProjectDatabase();
let minutesIds;
let openItemId;

beforeEach(async () => {
  minutesIds = [await addMinutes(1), await addMinutes(2), await addMinutes(3)];
  openItemId = await addItem({ minutesId: minutesIds[0], dueDate: '2025-01-17' });
});

const getItem = () => runQuery(getRecord, 'openItem', openItemId);
const setDoneState = (isDone, minutesId) =>
  runMutation(setItemDone, { openItemId, isDone, minutesId });
const moveItem = (dueDate, minutesId) =>
  runMutation(setItemDueDate, { openItemId, dueDate, minutesId });

/** Lists `fieldName` of the item's state at each of the three meetings. */
async function listStates(fieldName) {
  const itemLists = await Promise.all(minutesIds.map(listItems));
  return itemLists.map(([{ state }]) => state[fieldName]);
}

async function listChangeKinds() {
  const { events } = await runQuery(getOpenItemDetail, openItemId);
  const kinds = events.flatMap(({ entries }) => entries.map(({ kind }) => kind));
  return kinds.filter((kind) => kind !== 'carried');
}

describe('a completion', () => {
  test('between meetings changes no earlier minutes', async () => {
    await setDoneState(true);
    expect(await listStates('status')).toEqual(['new', 'carried', 'overdue']);
  });

  test('at a meeting changes only that meeting', async () => {
    await setDoneState(true, minutesIds[2]);
    expect(await listStates('status')).toEqual(['new', 'carried', 'done']);
  });

  test('in past minutes dates from their meeting', async () => {
    await setDoneState(true, minutesIds[2]);
    expect(await getItem()).toMatchObject({ doneAt: getHeldAt(3) });
  });

  test('that is reverted at once leaves no history', async () => {
    await setDoneState(true);
    await setDoneState(false);
    expect(await listChangeKinds()).toEqual(['raised']);
  });

  test('stays in its minutes when the item is reopened later', async () => {
    await setDoneState(true, minutesIds[2]);
    await setDoneState(false);
    expect(await listStates('status')).toEqual(['new', 'carried', 'done']);
  });

  test('on minutes dated ahead keeps createdAt from passing doneAt', async () => {
    await runMutation(changeHeldAt, minutesIds[0], '2999-01-01T09:00:00.000Z');
    await setDoneState(true);
    const { createdAt, doneAt } = await getItem();
    expect(createdAt).toBe(doneAt);
  });
});

describe('the done time', () => {
  beforeEach(() => setDoneState(true));

  test('can be the minute in which the item was raised', async () => {
    await runMutation(changeHeldAt, minutesIds[0], '2025-01-06T09:00:42.000Z');
    await runMutation(setItemDoneAt, { openItemId, doneAt: '2025-01-06T09:00:00.000Z' });
    expect(await getItem()).toMatchObject({ doneAt: '2025-01-06T09:00:42.000Z' });
  });

  test('limits how far createdAt follows the meeting', async () => {
    await runMutation(setItemDoneAt, { openItemId, doneAt: getHeldAt(2) });
    await runMutation(changeHeldAt, minutesIds[0], getHeldAt(5));
    expect(await getItem()).toMatchObject({ createdAt: getHeldAt(2) });
  });
});

describe('a new due date', () => {
  test('applies from its meeting on', async () => {
    await moveItem('2025-01-31', minutesIds[1]);
    expect(await listStates('dueDate')).toEqual(['2025-01-17', '2025-01-31', '2025-01-31']);
  });

  test('in the raising minutes is a correction and no move', async () => {
    await moveItem('2025-01-31', minutesIds[0]);
    expect(await listChangeKinds()).toEqual(['raised']);
  });

  test('that is picked twice at one meeting is one move', async () => {
    await moveItem('2025-01-30', minutesIds[1]);
    await moveItem('2025-01-31', minutesIds[1]);
    expect(await listChangeKinds()).toEqual(['raised', 'moved']);
  });

  test('in earlier minutes leaves a later move in force', async () => {
    await moveItem('2025-02-14', minutesIds[2]);
    await moveItem('2025-01-31', minutesIds[1]);
    expect(await listStates('dueDate')).toEqual(['2025-01-17', '2025-01-31', '2025-02-14']);
  });
});

describe('a new owner', () => {
  const assignItem = (owner, minutesId) =>
    runMutation(setItemOwner, { openItemId, owner, minutesId });

  async function listOwnerNames(ids = minutesIds) {
    const itemLists = await Promise.all(ids.map(listItems));
    return itemLists.map(([{ ownerName }]) => ownerName);
  }

  beforeEach(async () => {
    const personId = await addPerson({ name: 'Anna' });
    await addServerRecord('speaker', { minutesId: minutesIds[0], label: 'Speaker 1', personId });
    await assignItem('Speaker 1', minutesIds[0]);
  });

  test('in the raising minutes is a correction and no reassignment', async () => {
    expect(await listChangeKinds()).toEqual(['raised']);
  });

  test('applies from its meeting on', async () => {
    await assignItem('Ben', minutesIds[1]);
    expect(await listOwnerNames()).toEqual(['Anna', 'Ben', 'Ben']);
  });

  test('between meetings changes no earlier minutes', async () => {
    await assignItem('Ben');
    expect(await listOwnerNames()).toEqual(['Anna', 'Anna', 'Anna']);
  });

  test('in earlier minutes leaves a later reassignment in force', async () => {
    await assignItem('Cem', minutesIds[2]);
    await assignItem('Ben', minutesIds[1]);
    expect(await listOwnerNames()).toEqual(['Anna', 'Ben', 'Cem']);
  });

  test('that is saved at each keystroke is one reassignment', async () => {
    for (const owner of [null, 'B', 'Ben']) await assignItem(owner);
    expect(await listChangeKinds()).toEqual(['raised', 'reassigned']);
  });

  test('that is reverted at once leaves no history', async () => {
    await assignItem('Ben');
    await assignItem('Speaker 1');
    expect(await listChangeKinds()).toEqual(['raised']);
  });

  test('leaves the earlier name in place when the raising minutes are deleted', async () => {
    await assignItem('Ben', minutesIds[2]);
    await runMutation(deleteMinutes, minutesIds[0]);
    expect(await listOwnerNames(minutesIds.slice(1))).toEqual(['Anna', 'Ben']);
  });

  test('of an item that only unsent minutes list corrects those minutes', async () => {
    const minutesId = await addMinutes(4, 'meeting');
    await runMutation(setItemOwner, { openItemId: await addItem({ minutesId }), owner: 'Ben' });
    expect(await listOwnerNames([minutesId])).toEqual(['Ben']);
  });
});

describe('an accepted proposal', () => {
  async function acceptProposal(fields) {
    const suggestion = { kind: 'update', openItemId, minutesId: minutesIds[2], ...fields };
    return runMutation(acceptUpdateProposal, {
      suggestionId: await addServerRecord('suggestion', suggestion),
    });
  }

  test('moves the item at its meeting', async () => {
    await acceptProposal({ change: 'moved', dueDate: '2025-03-20' });
    expect(await listStates('dueDate')).toEqual(['2025-01-17', '2025-01-17', '2025-03-20']);
  });

  test('reports the item done also if it was completed after the meeting', async () => {
    await setDoneState(true);
    await acceptProposal({ change: 'done' });
    expect(await listStates('status')).toEqual(['new', 'carried', 'done']);
  });

  test('brings an item of another series into the minutes', async () => {
    const minutesId = await addMinutes(4, 'meeting');
    await acceptProposal({ change: 'done', minutesId });
    expect(await listItems(minutesId)).toMatchObject([{ id: openItemId }]);
  });

  test.each(['done', 'moved'])('of "%s" can be undone', async (change) => {
    const expected = await runQuery(getOpenItemDetail, openItemId);
    await runMutation(
      revertUpdateProposal,
      await acceptProposal({ change, dueDate: '2025-03-20' }),
    );
    expect(await runQuery(getOpenItemDetail, openItemId)).toEqual(expected);
  });
});
