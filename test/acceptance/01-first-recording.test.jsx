import { screen, waitFor } from '@testing-library/react-native';
import { createPhone } from '../support/phone.jsx';
import { startTestServer } from '../support/testServer.js';
import {
  enterText,
  pressButton,
  startRecording,
  stopRecording,
  waitForMinutesStatus,
} from '../support/userFlows.js';

let server;

// The worker starts later, so that "processing" lasts until the test has seen it.
beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

async function recordFirstMeeting() {
  const phone = createPhone({ serverUrl: server.url, hasSeenTour: false });
  await phone.launchApp();
  for (const label of ['Next', 'Next', 'Next', 'Get started']) await pressButton(label);
  await pressButton('New project');
  await enterText('Project name', 'Harbour School');
  await pressButton('Create project');
  await pressButton('New minutes');
  await pressButton('Site meeting');
  const minutesId = await startRecording(phone);
  phone.microphone.advanceClock(60);
  await stopRecording(phone);
  await pressButton('Back');
  return { phone, minutesId };
}

test('after Stop on a fresh install, the minutes show as processing', async () => {
  await recordFirstMeeting();

  expect(await screen.findByText('Processing')).toBeOnTheScreen();
});

describe('once the worker has run', () => {
  let phone;
  let minutesId;

  beforeAll(async () => {
    await server.startProcess('worker');
    ({ phone, minutesId } = await recordFirstMeeting());
    await waitForMinutesStatus(phone, minutesId, 'ready');
  });

  beforeEach(async () => {
    await phone.launchApp();
    await pressButton(/Harbour School/);
  });

  test('the minutes show as ready', async () => {
    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  test.each([
    ['agenda item', 'Agenda heading', /roof/i],
    ['decision', 'What was decided', /tiles/i],
    ['open item', 'Task', /repair/i],
  ])('the editor shows the spoken %s', async (description, label, spokenWord) => {
    await phone.navigateToScreen('MinutesEditor', { minutesId });

    await waitFor(() => {
      const texts = screen.getAllByLabelText(label).map((input) => input.props.value);
      expect(texts).toContainEqual(expect.stringMatching(spokenWord));
    });
  });
});
