import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { listMeetingItems } from '../../mobile/src/db/meetingItems.js';
import { seedOpenItem } from '../support/openItemFlows.js';
import { createPhone } from '../support/phone.jsx';
import { pickDateTime } from '../support/pickDateTime.js';
import { startTestServer } from '../support/testServer.js';
import {
  enterText,
  pressButton,
  seedMinutes,
  seedProject,
  startRecording,
} from '../support/userFlows.js';
import { buildSentVersion } from '../sync/support/records.js';

let server;
let phone;
let projectId;
let firstMinutesId;

function expectItemInMinutes(minutesId, expected) {
  return waitFor(async () => {
    const { database } = await phone.getContext();
    expect(await listMeetingItems(database, minutesId)).toMatchObject([expected]);
  });
}

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

beforeEach(async () => {
  phone = createPhone({ serverUrl: server.url });
  await phone.launchApp();
  projectId = await seedProject(phone);
  firstMinutesId = await seedMinutes(phone, { projectId, heldAt: '2025-03-04T11:00:00.000Z' });
  await seedOpenItem(phone, {
    projectId,
    minutesId: firstMinutesId,
    title: 'Seal the roof',
    dueDate: '2025-03-13',
  });
});

test('Recorder completes a carried item at the running meeting', async () => {
  await phone.navigateToScreen('Recorder', { projectId, type: 'site_meeting' });
  const minutesId = await startRecording(phone);
  await pressButton('Seal the roof', 'checkbox');

  await expectItemInMinutes(minutesId, { state: { status: 'done' } });
});

test('a completion in the editor of issued minutes does not rewrite them', async () => {
  phone.setOnline(false);
  await phone.createRecord('sentVersion', buildSentVersion(firstMinutesId, randomUUID()));
  await phone.navigateToScreen('MinutesEditor', { minutesId: firstMinutesId });
  await screen.findByText(/It stays as it was issued/);
  await pressButton('01.01 done', 'checkbox');

  await expectItemInMinutes(firstMinutesId, {
    doneAt: expect.any(String),
    state: { status: 'new' },
  });
});

describe('with next week’s minutes', () => {
  let minutesId;

  async function receiveUpdate(update) {
    await phone.syncNow();
    await server.seedDraft({
      minutesId,
      transcript: [{ speaker: 'Speaker 1', startSec: 0, endSec: 2, text: 'About the roof.' }],
      draft: { updates: [{ number: '01.01', segmentIndexes: [0], ...update }] },
    });
    await phone.syncNow();
  }

  beforeEach(async () => {
    minutesId = await seedMinutes(phone, { projectId, heldAt: '2025-03-11T11:00:00.000Z' });
    await phone.navigateToScreen('MinutesEditor', { minutesId });
  });

  test('a carried item takes this meeting’s note', async () => {
    await enterText('Note from this meeting', 'Rain all week');

    await expectItemInMinutes(minutesId, { state: { note: 'Rain all week' } });
  });

  test('an owner is picked from the project’s people', async () => {
    await phone.createRecord('person', { projectId, name: 'Anna Weber' });
    await pressButton('Show all fields');
    await pressButton('Choose from the project’s people');
    await pressButton('Anna Weber');

    await expectItemInMinutes(minutesId, { owner: 'Anna Weber' });
  });

  test('a typed owner does not change last week’s minutes', async () => {
    await pressButton('Show all fields');
    await enterText('Owner', 'Ben Okafor');
    await expectItemInMinutes(minutesId, { ownerName: 'Ben Okafor' });
    await expectItemInMinutes(firstMinutesId, { ownerName: null });
  });

  test('a moved item shows its first due date', async () => {
    await pickDateTime('13 Mar 2025', new Date(2025, 2, 20), ['date']);

    expect(await screen.findByText('First due 13 Mar 2025')).toBeOnTheScreen();
  });

  test('a completion in last week’s editor does not rewrite last week', async () => {
    await phone.goBack();
    await phone.navigateToScreen('MinutesEditor', { minutesId: firstMinutesId });
    await pressButton('01.01 done', 'checkbox');

    await expectItemInMinutes(firstMinutesId, {
      doneAt: expect.any(String),
      state: { status: 'new' },
    });
  });

  test('a proposal changes nothing by itself', async () => {
    await receiveUpdate({ change: 'moved', dueDate: '2025-03-20' });
    await screen.findByText('01.01 moved to 20 Mar 2025');

    await expectItemInMinutes(minutesId, { dueDate: '2025-03-13' });
  });

  test('an accepted proposal closes the item', async () => {
    await receiveUpdate({ change: 'done' });
    await pressButton('Accept');

    await expectItemInMinutes(minutesId, { state: { status: 'done' } });
  });

  test('a dismissed proposal leaves the item open', async () => {
    await receiveUpdate({ change: 'done' });
    await pressButton('Dismiss');
    await screen.findByText('Proposal dismissed');

    await expectItemInMinutes(minutesId, { doneAt: null });
  });
});
