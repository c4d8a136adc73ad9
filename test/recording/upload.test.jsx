import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { SITE_MEETING_PATH } from '../support/microphoneControls.js';
import { createPhone } from '../support/phone.jsx';
import { pickDateTime } from '../support/pickDateTime.js';
import { startTestServer } from '../support/testServer.js';
import {
  pressButton,
  seedProject,
  stopRecording,
  waitForMinutesStatus,
} from '../support/userFlows.js';
import {
  expectAllAudioSaved,
  getRecording,
  openRecorder,
  openRecorderAndStart,
} from './recordingSupport.js';

let server;

// The status "processing" proves the upload: the server sets it only once the checksums match.
beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

async function getUploadedBytes(phone, recordingId) {
  const context = await phone.getContext();
  const { uploadedBytes } = await context.server.callRoute('GET', `/recordings/${recordingId}`);
  return uploadedBytes;
}

async function recordUntilFirstUpload() {
  const { phone } = await openRecorderAndStart({ serverUrl: server.url });
  const { id: recordingId } = await getRecording(phone);
  phone.microphone.advanceClock(40);
  await waitFor(async () => expect(await getUploadedBytes(phone, recordingId)).toBeGreaterThan(0));
  return { phone, recordingId };
}

describe('uploads', () => {
  test('chunks upload while the meeting runs', async () => {
    await recordUntilFirstUpload();

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('a discarded recording is deleted on the server', async () => {
    const { phone, recordingId } = await recordUntilFirstUpload();

    await pressButton('Discard recording');
    await pressButton('Discard');

    await waitFor(() =>
      expect(getUploadedBytes(phone, recordingId)).rejects.toMatchObject({ code: 'AUDIO_DELETED' }),
    );
  });

  test.each(['/chunks', '/process'])(
    'the upload survives a lost %s response',
    async (pathSuffix) => {
      const { phone, minutesId } = await openRecorderAndStart({ serverUrl: server.url });
      const dropFirstResponse = jest.fn().mockReturnValueOnce(true);
      phone.native.shouldDropResponse = (request) =>
        request.path.endsWith(pathSuffix) && dropFirstResponse();
      phone.microphone.advanceClock(70);

      await stopRecording(phone);

      await waitForMinutesStatus(phone, minutesId, 'processing');
      expect(dropFirstResponse).toHaveReturnedWith(true);
    },
  );

  test('audio stays on the phone while the server refuses connections, and is uploaded later', async () => {
    const { phone, minutesId } = await openRecorderAndStart({ serverUrl: server.url });
    await server.stopProcess('api');
    phone.microphone.advanceClock(70);
    await stopRecording(phone);

    await server.startProcess('api');

    await waitForMinutesStatus(phone, minutesId, 'processing');
    await expectAllAudioSaved(phone);
  });

  test('a background launch uploads a waiting recording', async () => {
    const options = { serverUrl: server.url, networkType: 'NONE' };
    const { phone, minutesId } = await openRecorderAndStart(options);
    phone.microphone.advanceClock(70);
    await stopRecording(phone);
    phone.forceQuit();

    phone.setOnline(true);
    await phone.launchInBackground();

    const rows = await server.runQuery('SELECT status FROM minutes WHERE id = $1', [minutesId]);
    expect(rows).toEqual([{ status: 'processing' }]);
  });
});

describe('credit', () => {
  async function recordPastTrial() {
    const { phone, minutesId } = await openRecorderAndStart({ serverUrl: server.url });
    await screen.findByText('30 min of credit left');
    phone.microphone.advanceClock(31.5 * 60);
    return { phone, minutesId };
  }

  test('the minutes left count down', async () => {
    const { phone } = await openRecorderAndStart({ serverUrl: server.url });

    phone.microphone.advanceClock(90);

    expect(await screen.findByText('28 min of credit left')).toBeOnTheScreen();
  });

  test('passing the balance warns, and recording continues', async () => {
    await recordPastTrial();

    await screen.findByText('2 min over your credit');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('audio that is refused for lack of credit stays on the phone', async () => {
    const { phone, minutesId } = await recordPastTrial();

    await stopRecording(phone);

    await waitFor(async () =>
      expect(await phone.getRecord('minutes', minutesId)).toMatchObject({
        status: 'recorded',
        statusReason: 'INSUFFICIENT_CREDIT',
      }),
    );
    await expectAllAudioSaved(phone);
  });
});

test('a language without a model on the server gets a notice', async () => {
  await openRecorder({ serverUrl: server.url, language: 'de' });

  expect(await screen.findByText(/cannot transcribe this language yet/)).toBeOnTheScreen();
});

describe('an audio file', () => {
  async function openImportScreen() {
    const phone = createPhone({ serverUrl: server.url });
    await phone.launchApp();
    await phone.navigateToScreen('ImportAudio', {
      projectId: await seedProject(phone),
      type: 'meeting',
    });
    return phone;
  }

  async function pickFile(phone, filePath) {
    phone.native.pickerPaths.push(filePath);
    await pressButton('Audio file');
    await screen.findByText(path.basename(filePath));
  }

  async function submitImport(phone) {
    await pressButton('Draft the minutes');
    await waitFor(async () => expect(await getRecording(phone)).toBeDefined());
    return (await getRecording(phone)).minutesId;
  }

  test('it is uploaded and accepted for processing', async () => {
    const phone = await openImportScreen();
    await pickFile(phone, SITE_MEETING_PATH);

    const minutesId = await submitImport(phone);

    await waitForMinutesStatus(phone, minutesId, 'processing');
  });

  test('its minutes have the chosen date', async () => {
    const phone = await openImportScreen();
    const heldAt = new Date(2026, 2, 10, 9, 30);
    await pickFile(phone, SITE_MEETING_PATH);
    await pickDateTime('Held on', heldAt);

    const minutes = await phone.getRecord('minutes', await submitImport(phone));

    expect(minutes.heldAt).toBe(heldAt.toISOString());
  });

  test('a date in the future is refused', async () => {
    await openImportScreen();
    await pickDateTime('Held on', new Date(2099, 0, 1));

    await pressButton('Draft the minutes');

    expect(await screen.findByText('The meeting cannot be in the future.')).toBeOnTheScreen();
  });

  test('a file is required', async () => {
    await openImportScreen();

    await pressButton('Draft the minutes');

    expect(await screen.findByText('Choose an audio file.')).toBeOnTheScreen();
  });

  test('an empty file is refused', async () => {
    const phone = await openImportScreen();
    const emptyPath = path.join(phone.native.rootDirectory, 'empty.m4a');
    writeFileSync(emptyPath, '');
    await pickFile(phone, emptyPath);

    await pressButton('Draft the minutes');

    expect(await screen.findByText(/The recording is empty/)).toBeOnTheScreen();
  });
});
