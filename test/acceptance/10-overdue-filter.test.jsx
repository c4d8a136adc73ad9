import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { showOpenItemsTab } from '../support/openItemFlows.js';
import { createPhone } from '../support/phone.jsx';
import { startTestServer } from '../support/testServer.js';
import { pressButton, seedMinutes, seedProject } from '../support/userFlows.js';

const getDate = (dayOffset) => format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');

let server;
let phone;

/** The items reach the phone from the server, as those of a processed recording do. */
async function seedProjectWithItems(name, openItems) {
  const projectId = await seedProject(phone, { name });
  const heldAt = addDays(new Date(), -14).toISOString();
  const minutesId = await seedMinutes(phone, { projectId, heldAt });
  await phone.syncNow();
  await server.seedDraft({
    minutesId,
    transcript: [{ speaker: 'Speaker 1', startSec: 0, endSec: 5, text: 'These are the tasks.' }],
    draft: { openItems: openItems.map((openItem) => ({ ...openItem, segmentIndexes: [0] })) },
  });
  await phone.syncNow();
}

function expectListedTitles(expected) {
  const listTitles = () => screen.queryAllByText(/^Fix /).map(({ props }) => props.children);
  return waitFor(() => expect(listTitles()).toEqual(expected));
}

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
  phone = createPhone({ serverUrl: server.url });
  await phone.launchApp();
  await seedProjectWithItems('Depot', [
    { title: 'Fix the gate', owner: 'Müller', dueDate: getDate(-1) },
    { title: 'Fix the ramp', owner: 'Müller', dueDate: getDate(0) },
    { title: 'Fix the drain', dueDate: getDate(-2) },
  ]);
  await seedProjectWithItems('School', [
    { title: 'Fix the roof', owner: 'Okafor', dueDate: getDate(-5) },
    { title: 'Fix the fence', dueDate: getDate(3) },
    { title: 'Fix the bell' },
  ]);
  const [{ id }] = await phone.listRecords('openItem', { title: 'Fix the drain' });
  await phone.updateRecord('openItem', id, { doneAt: new Date().toISOString() });
});

afterAll(() => server.stop());

beforeEach(async () => {
  await phone.launchApp();
  await showOpenItemsTab();
});

test('the tab lists the open items of both projects', async () => {
  await expectListedTitles([
    'Fix the gate',
    'Fix the ramp',
    'Fix the roof',
    'Fix the fence',
    'Fix the bell',
  ]);
});

describe('the overdue filter', () => {
  beforeEach(() => pressButton('Overdue'));

  test('shows only the overdue items, from both projects', async () => {
    await expectListedTitles(['Fix the gate', 'Fix the roof']);
  });

  test('combines with a project', async () => {
    await pressButton('Project');
    await pressButton('School, 1 item');

    await expectListedTitles(['Fix the roof']);
  });

  test('combines with an owner', async () => {
    await pressButton('Owner');
    await pressButton('Müller, 1 item');

    await expectListedTitles(['Fix the gate']);
  });
});
