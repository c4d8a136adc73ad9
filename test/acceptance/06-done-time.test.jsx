import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { seedOpenItem, showOpenItemsTab } from '../support/openItemFlows.js';
import { createPhone } from '../support/phone.jsx';
import { pickDateTime } from '../support/pickDateTime.js';
import { startTestServer } from '../support/testServer.js';
import { pressButton, seedMinutes, seedProject } from '../support/userFlows.js';

function getTime(dayOffset, hours) {
  return set(addDays(new Date(), dayOffset), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

const formatTime = (date) => format(date, 'd MMM yyyy, HH:mm');
const heldAt = getTime(-7, 9);
const yesterdayAt14 = getTime(-1, 14);

let server;
let phone;
let openItemId;

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

beforeEach(async () => {
  phone = createPhone({ serverUrl: server.url });
  await phone.launchApp();
  const projectId = await seedProject(phone);
  const minutesId = await seedMinutes(phone, { projectId, heldAt: heldAt.toISOString() });
  openItemId = await seedOpenItem(phone, { projectId, minutesId, title: 'Seal the roof' });
  await showOpenItemsTab();
  await pressButton('01.01 done', 'checkbox');
});

describe('a completed item whose done time is set to yesterday 14:00', () => {
  const findDoneTime = () => screen.findByText(`Done ${formatTime(yesterdayAt14)}`);

  beforeEach(() => pickDateTime('Change done time', yesterdayAt14));

  test('shows that time in the Open items tab', async () => {
    expect(await findDoneTime()).toBeOnTheScreen();
  });

  test('shows it among the done items after a restart', async () => {
    await findDoneTime();
    await phone.launchApp();
    await showOpenItemsTab();
    await pressButton('Show done');

    expect(await findDoneTime()).toBeOnTheScreen();
  });

  test('has that time on the server', async () => {
    await findDoneTime();
    await phone.syncNow();
    const { changes } = await (await phone.getContext()).server.getChanges();

    const { record } = changes.find((change) => change.record.id === openItemId);
    expect(record.doneAt).toBe(yesterdayAt14.toISOString());
  });
});

describe('a done time in the future', () => {
  const findRefusal = () => screen.findByText('The done time cannot be in the future.');

  beforeEach(() => pickDateTime('Change done time', getTime(1, 14)));

  test('is rejected with the reason', async () => {
    expect(await findRefusal()).toBeOnTheScreen();
  });

  test('is not saved', async () => {
    await findRefusal();
    const { doneAt } = await phone.getRecord('openItem', openItemId);

    expect(Date.parse(doneAt)).toBeLessThanOrEqual(Date.now());
  });
});

test('a done time before the meeting is rejected with the earliest allowed time', async () => {
  await pickDateTime('Change done time', getTime(-8, 14));

  expect(
    await screen.findByText(`before the item was raised: ${formatTime(heldAt)}`, { exact: false }),
  ).toBeOnTheScreen();
});
