import { beforeEach, describe, expect, test } from 'vitest';
import { changeHeldAt } from '../../mobile/src/db/changeHeldAt.js';
import { listDistributionAddresses } from '../../mobile/src/db/distribution.js';
import { setItemDone } from '../../mobile/src/db/itemChanges.js';
import { createMinutes } from '../../mobile/src/db/createMinutes.js';
import { createObjection } from '../../mobile/src/db/objections.js';
import {
  createRecord,
  deleteRecord,
  getRecord,
  listRecords,
  updateRecord,
} from '../../mobile/src/db/records.js';
import { getHeldAt, useProjectDatabase } from '../support/useProjectDatabase.js';

const project = useProjectDatabase();
const { runQuery, runMutation, addMinutes, addItem, addPerson, addVersion, listItems } = project;
let firstMinutesId;

beforeEach(async () => {
  firstMinutesId = await addMinutes(1);
});

async function addAttendee(personFields, presence) {
  const personId = await addPerson(personFields);
  await runMutation(createRecord, 'attendee', { minutesId: firstMinutesId, personId, presence });
  return personId;
}

describe('new minutes', () => {
  const listRecordsOfNextMinutes = async (entityName, type) =>
    runQuery(listRecords, entityName, { minutesId: await addMinutes(2, type) });

  test('keep the last place', async () => {
    await runMutation(updateRecord, 'minutes', firstMinutesId, { place: 'Site hut' });
    expect(await runQuery(getRecord, 'minutes', await addMinutes(2))).toMatchObject({
      place: 'Site hut',
    });
  });

  test('keep the last attendees with their presence', async () => {
    const personId = await addAttendee({ name: 'Anna' }, 'copy');
    expect(await listRecordsOfNextMinutes('attendee')).toMatchObject([
      { personId, presence: 'copy' },
    ]);
  });

  test('leave out a person who was removed from the project', async () => {
    await runMutation(deleteRecord, 'person', await addAttendee({ name: 'Anna' }));
    expect(await listRecordsOfNextMinutes('attendee')).toEqual([]);
  });

  test('start with the standing agenda', async () => {
    await runMutation(updateRecord, 'project', project.id, {
      standingAgenda: ' Safety\r\n\nProgress ',
    });
    expect(await listRecordsOfNextMinutes('agendaItem')).toMatchObject([
      { heading: 'Safety' },
      { heading: 'Progress' },
    ]);
  });

  test('of a diary have no standing agenda', async () => {
    await runMutation(updateRecord, 'project', project.id, { standingAgenda: 'Safety' });
    expect(await listRecordsOfNextMinutes('agendaItem', 'site_diary')).toEqual([]);
  });

  test('are counted on from the starting number', async () => {
    await runMutation(updateRecord, 'project', project.id, {
      firstSequenceNumbers: { site_meeting: 23 },
    });
    await addMinutes(2);
    expect(await runQuery(getRecord, 'minutes', await addMinutes(3))).toMatchObject({
      sequenceNumber: 24,
    });
  });
});

describe('an open item', () => {
  let openItemId;

  beforeEach(async () => {
    const minutesId = firstMinutesId;
    const agendaItemId = await runMutation(createRecord, 'agendaItem', {
      minutesId,
      heading: 'Roof',
    });
    openItemId = await addItem({ minutesId, agendaItemId });
  });

  test('is carried as the same record', async () => {
    expect(await listItems(await addMinutes(2))).toMatchObject([
      { id: openItemId, number: '01.01', isCarried: true },
    ]);
  });

  test('is filed under the agenda item with its heading', async () => {
    const minutesId = await addMinutes(2);
    const agendaItemId = await runMutation(createRecord, 'agendaItem', {
      minutesId,
      heading: 'roof ',
    });
    expect(await listItems(minutesId)).toMatchObject([{ agendaItemId }]);
  });

  test('stays in later minutes when those that raised it are deleted', async () => {
    const minutesId = await addMinutes(7);
    await runMutation(deleteRecord, 'minutes', firstMinutesId);
    expect(await listItems(minutesId)).toMatchObject([{ id: openItemId, heading: 'Roof' }]);
  });

  test.each(['meeting', 'site_diary', 'acceptance'])('is not carried into a %s', async (type) => {
    expect(await listItems(await addMinutes(2, type))).toEqual([]);
  });

  test('is reported as done once when it was completed between meetings', async () => {
    await runMutation(setItemDone, { openItemId, isDone: true });
    const request = { projectId: project.id, type: 'site_meeting' };
    const nextItems = await listItems(await runMutation(createMinutes, request));
    const laterItems = await listItems(await runMutation(createMinutes, request));
    expect([nextItems, laterItems]).toMatchObject([[{ state: { status: 'done' } }], []]);
  });

  test('is not carried past the meeting that completed it', async () => {
    await runMutation(setItemDone, { openItemId, isDone: true, minutesId: await addMinutes(2) });
    expect(await listItems(await addMinutes(3))).toEqual([]);
  });

  test('leaves minutes that are dated back before it was raised', async () => {
    const minutesId = await addMinutes(2);
    await runMutation(changeHeldAt, minutesId, getHeldAt(0));
    expect(await listItems(minutesId)).toEqual([]);
  });

  test('returns when that date is corrected', async () => {
    const minutesId = await addMinutes(2);
    await runMutation(changeHeldAt, minutesId, getHeldAt(0));
    await runMutation(changeHeldAt, minutesId, getHeldAt(3));
    expect(await listItems(minutesId)).toMatchObject([{ id: openItemId }]);
  });
});

test('an item of a general meeting stays out of site meetings after losing its minutes', async () => {
  const openItemId = await addItem({ minutesId: await addMinutes(1, 'meeting') });
  await addMinutes(2, 'meeting');
  await runMutation(updateRecord, 'openItem', openItemId, { minutesId: null });
  expect(await listItems(await addMinutes(3))).toEqual([]);
});

describe('an item that is added', () => {
  test('on site is carried by the next site meeting', async () => {
    await addItem({ createdAt: getHeldAt(2) });
    expect(await listItems(await addMinutes(3))).toMatchObject([{ number: '01.S1' }]);
  });

  test('to last week’s minutes reaches this week’s draft', async () => {
    const minutesId = await addMinutes(2);
    const id = await addItem({ minutesId: firstMinutesId });
    expect(await listItems(minutesId)).toMatchObject([{ id }]);
  });

  test('to last week’s minutes does not change sent minutes', async () => {
    const minutesId = await addMinutes(2);
    await addVersion(minutesId);
    await addItem({ minutesId: firstMinutesId });
    expect(await listItems(minutesId)).toEqual([]);
  });
});

describe('the distribution list', () => {
  beforeEach(async () => {
    await addAttendee({ name: 'Anna', email: ' Anna@Example.com' });
    await addVersion(firstMinutesId, {
      kind: 'sent',
      sentTo: ['anna@example.com', 'bank@example.com'],
    });
  });

  test('holds the attendees and those who were added last time', async () => {
    expect(await runQuery(listDistributionAddresses, await addMinutes(2))).toEqual([
      'anna@example.com',
      'bank@example.com',
    ]);
  });

  test('drops an attendee who was removed', async () => {
    const minutesId = await addMinutes(2);
    const [attendee] = await runQuery(listRecords, 'attendee', { minutesId });
    await runMutation(deleteRecord, 'attendee', attendee.id);
    expect(await runQuery(listDistributionAddresses, minutesId)).toEqual(['bank@example.com']);
  });
});

describe('an objection', () => {
  const addObjection = () =>
    runMutation(createObjection, {
      minutesId: firstMinutesId,
      raisedBy: 'Anna',
      raisedOn: '2025-01-08',
    });
  const listReportedObjections = (minutesId) =>
    runQuery(listRecords, 'objection', { reportedInMinutesId: minutesId });

  beforeEach(() => addVersion(firstMinutesId));

  test('opens the next minutes only', async () => {
    const id = await addObjection();
    const minutesIds = [await addMinutes(2), await addMinutes(3)];
    expect(await Promise.all(minutesIds.map(listReportedObjections))).toMatchObject([[{ id }], []]);
  });

  test('reaches next minutes that already exist', async () => {
    const minutesId = await addMinutes(2);
    const id = await addObjection();
    expect(await listReportedObjections(minutesId)).toMatchObject([{ id }]);
  });

  test('moves on when the minutes that reported it were discarded', async () => {
    const id = await addObjection();
    await runMutation(deleteRecord, 'minutes', await addMinutes(2));
    expect(await listReportedObjections(await addMinutes(2))).toMatchObject([{ id }]);
  });
});
