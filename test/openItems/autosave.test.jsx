import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { baseApi } from '../../mobile/src/store/baseApi.js';
import { createPhone } from '../support/phone.jsx';
import { startTestServer } from '../support/testServer.js';
import { enterText, pressButton, seedMinutes, seedProject } from '../support/userFlows.js';

const GENERATED_TITLE = 'Call Speaker 1';

let server;
let phone;
let openItemId;

async function typeWithoutBlur(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
}

function expectStoredFields(expected) {
  return waitFor(async () =>
    expect(await phone.getRecord('openItem', openItemId)).toMatchObject(expected),
  );
}

async function editOnAnotherDevice(title) {
  const context = await phone.getContext();
  await context.server.callRoute('PATCH', `/open-items/${openItemId}`, {
    json: { fields: { title }, previous: { title: GENERATED_TITLE } },
    idempotencyKey: randomUUID(),
  });
}

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

beforeEach(async () => {
  phone = createPhone({ serverUrl: server.url });
  await phone.launchApp();
  const projectId = await seedProject(phone);
  const minutesId = await seedMinutes(phone, { projectId });
  await phone.syncNow();
  await server.seedDraft({
    minutesId,
    transcript: [{ speaker: 'Speaker 1', startSec: 0, endSec: 2, text: 'Call me.' }],
    draft: { openItems: [{ title: GENERATED_TITLE, segmentIndexes: [0] }] },
  });
  await phone.syncNow();
  const [speaker] = await phone.listRecords('speaker');
  const personId = await phone.createRecord('person', { projectId, name: 'Anna' });
  await phone.updateRecord('speaker', speaker.id, { personId });
  [{ id: openItemId }] = await phone.listRecords('openItem');
  await phone.navigateToScreen('OpenItemDetail', { openItemId });
  await screen.findByDisplayValue('Call Anna');
});

test('text is saved while the field keeps the focus', async () => {
  await typeWithoutBlur('Location', 'Roof');

  await expectStoredFields({ location: 'Roof' });
});

test('text is saved on going back', async () => {
  await typeWithoutBlur('Location', 'Roof');
  await phone.goBack();

  await expectStoredFields({ location: 'Roof' });
});

test('text survives being suspended and then killed', async () => {
  await typeWithoutBlur('Location', 'Roof');
  phone.lockScreen();
  const { dispatch } = phone.getStore();
  await Promise.all(dispatch(baseApi.util.getRunningMutationsThunk()));
  phone.forceQuit();
  await phone.launchApp();

  await expectStoredFields({ location: 'Roof' });
});

test('a shown name is saved as its speaker label', async () => {
  await enterText('Task', 'Call Anna on Monday');

  await expectStoredFields({ title: 'Call Speaker 1 on Monday' });
});

test('a label survives a keystroke that briefly splits its name', async () => {
  await typeWithoutBlur('Task', 'Call MsAnna');
  await expectStoredFields({ title: 'Call MsAnna' });
  await enterText('Task', 'Call Ms Anna');

  await expectStoredFields({ title: 'Call Ms Speaker 1' });
});

test('an emptied required field shows its error', async () => {
  await enterText('Item number', ' ');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('an untouched field shows an incoming change', async () => {
  await editOnAnotherDevice('Write instead');
  await phone.syncNow();

  expect(await screen.findByDisplayValue('Write instead')).toBeOnTheScreen();
});

describe('with a change that arrives while the user types', () => {
  beforeEach(async () => {
    // In the background the app does not poll, so the change cannot arrive before the keystroke.
    phone.lockScreen();
    await phone.syncNow();
    await editOnAnotherDevice('Write instead');
    phone.unlockScreen();
    fireEvent.changeText(screen.getByLabelText('Task'), 'Call the roofer');
    await phone.syncNow();
    await expectStoredFields({ title: 'Call the roofer' });
    await phone.syncNow();
  });

  test('the typed text stays', () => {
    expect(screen.getByDisplayValue('Call the roofer')).toBeOnTheScreen();
  });

  test('the other text is offered back', async () => {
    await pressButton('Use overwritten');

    expect(await screen.findByDisplayValue('Write instead')).toBeOnTheScreen();
  });
});
