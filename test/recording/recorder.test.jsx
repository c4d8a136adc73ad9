import { statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { MAX_RECORDING_SEC, RECORDING_WARNING_SEC } from '@chalkline/domain/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  confirmConsent,
  enterText,
  pressButton,
  startRecording,
  stopRecording,
  waitForRoute,
} from '../support/userFlows.js';
import {
  decodeDurationSec,
  expectAllAudioSaved,
  getRecording,
  isRecordingQueued,
  listChunks,
  openRecorder,
  openRecorderAndStart,
  readParts,
} from './recordingSupport.js';

const findStartButton = () => screen.findByRole('button', { name: 'Start recording' });
const findTimer = (text) => screen.findByRole('timer', { name: text });

async function recordTenSeconds() {
  const { phone, minutesId } = await openRecorderAndStart();
  phone.microphone.advanceClock(10);
  await findTimer('00:10');
  return { phone, minutesId };
}

async function pauseRecording() {
  await pressButton('Pause');
  await screen.findByText('Paused');
}

describe('before Start', () => {
  test('Start without consent asks for it instead of recording', async () => {
    const { phone } = await openRecorder();

    await pressButton('Start recording');

    await screen.findByText('Ask everyone, and tick this to start.');
    expect(await phone.listRecords('recording')).toEqual([]);
  });

  test('the time of consent is stored', async () => {
    const { phone } = await openRecorderAndStart();

    expect(await getRecording(phone)).toMatchObject({ consentConfirmedAt: expect.any(String) });
  });

  test('the chosen language replaces that of the project', async () => {
    const { phone } = await openRecorder();
    await pressButton('Deutsch', 'radio');

    const minutesId = await startRecording(phone);

    expect(await phone.getRecord('minutes', minutesId)).toMatchObject({ language: 'de' });
  });

  test('spoken commands are shown in the language of the meeting', async () => {
    await openRecorder({ language: 'de' });

    expect(await screen.findByText(/Nächster Punkt/)).toBeOnTheScreen();
  });

  test('low storage is reported', async () => {
    await openRecorder({ freeBytes: 50_000_000 });

    expect(await screen.findByText('Storage is low')).toBeOnTheScreen();
  });

  test('a busy microphone is reported and leaves no minutes', async () => {
    const { phone } = await openRecorder({ isCallActive: true });
    await confirmConsent();
    await pressButton('Start recording');

    await screen.findByText(/The microphone could not be started/);

    expect(await phone.listRecords('minutes')).toEqual([]);
  });
});

describe('permissions', () => {
  test('denying the microphone shows a link to Settings', async () => {
    await openRecorder({ permissionResponses: { microphone: 'denied' } });
    await confirmConsent();
    await pressButton('Start recording');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('granting the microphone in Settings enables Start', async () => {
    const { phone } = await openRecorder({ permissions: { microphone: 'denied' } });
    await confirmConsent();
    await screen.findByText('Microphone access is off');

    phone.native.permissions.microphone = 'granted';
    phone.unlockScreen();

    await waitFor(async () => expect(await findStartButton()).toBeEnabled());
  });

  test('without notifications, only Android warns to keep the app open', async () => {
    await openRecorderAndStart({ permissions: { notifications: 'denied' } });

    expect(screen.queryByText('Keep Chalkline open') !== null).toBe(Platform.OS === 'android');
  });
});

describe('while recording', () => {
  test('the meter follows the level', async () => {
    await recordTenSeconds();

    expect(screen.getByRole('meter')).toHaveAccessibilityValue({ now: 67 });
  });

  test('recording continues when Android recreates the activity', async () => {
    const { phone } = await recordTenSeconds();

    await phone.recreateActivity();
    phone.microphone.advanceClock(5);

    expect(await findTimer('00:15')).toBeOnTheScreen();
  });

  test('the screen stays awake until Stop', async () => {
    const { phone } = await recordTenSeconds();
    expect(phone.native.wakeLockTags.size).toBe(1);

    await stopRecording(phone);

    expect(phone.native.wakeLockTags.size).toBe(0);
  });

  test('nothing said during a pause is recorded', async () => {
    const { phone } = await recordTenSeconds();
    await pauseRecording();
    phone.microphone.advanceClock(20);
    await pressButton('Resume');
    await screen.findByText('Recording');
    phone.microphone.advanceClock(5);

    await stopRecording(phone);

    expect((await readParts(phone)).map(decodeDurationSec)).toEqual([10, 5]);
  });

  test('a pause before any audio leaves no empty part', async () => {
    const { phone } = await openRecorderAndStart();
    await pauseRecording();
    await pressButton('Resume');
    await screen.findByText('Recording');
    phone.microphone.advanceClock(5);

    await stopRecording(phone);

    expect(await listChunks(phone)).toMatchObject([{ partIndex: 0 }]);
  });

  test('"Mark this" stores the position in the audio', async () => {
    const { phone, minutesId } = await recordTenSeconds();

    await pressButton('Mark this');
    await screen.findByText('Marked 00:10');

    expect(await phone.listRecords('marker')).toMatchObject([{ minutesId, offsetSec: 10 }]);
  });

  test('recording continues after leaving the screen', async () => {
    const { phone } = await recordTenSeconds();
    await phone.goBack();

    phone.microphone.advanceClock(10);
    await pressButton(/Back to the recorder/);
    await stopRecording(phone);

    expect(await getRecording(phone)).toMatchObject({ durationSec: 20 });
  });

  test('a muted microphone is reported', async () => {
    const { phone } = await openRecorderAndStart({ isMicrophoneMuted: true });

    phone.microphone.advanceClock(8);

    expect(await screen.findByText('No sound is arriving')).toBeOnTheScreen();
  });

  test('a file that stays empty is reported within seconds', async () => {
    const { phone } = await openRecorderAndStart({ isRecorderStalled: true });

    phone.microphone.advanceClock(8);

    expect(await screen.findByText('Nothing is being recorded')).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    const { phone } = await openRecorderAndStart();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    phone.native.freeBytes = 0;
    phone.microphone.advanceClock(40);

    expect(await screen.findByText('Audio cannot be saved')).toBeOnTheScreen();
  });

  test('a Stop that fails on a full disk can be repeated without loss', async () => {
    const { phone } = await recordTenSeconds();
    phone.native.freeBytes = 0;
    await pressButton('Stop');
    await screen.findByText(/Free some storage and tap Stop again/);

    phone.native.freeBytes = 1_000_000;
    await stopRecording(phone);

    await expectAllAudioSaved(phone);
  });
});

describe('a locked screen', () => {
  test('recording continues', async () => {
    const { phone } = await recordTenSeconds();

    phone.lockScreen();
    phone.microphone.advanceClock(290);
    phone.unlockScreen();
    await stopRecording(phone);

    expect((await readParts(phone)).map(decodeDurationSec)).toEqual([300]);
  });

  test('a file that stayed empty is reported on unlocking', async () => {
    const { phone } = await openRecorderAndStart({ isRecorderStalled: true });

    phone.lockScreen();
    phone.microphone.advanceClock(600);
    phone.unlockScreen();

    expect(await screen.findByText('Nothing is being recorded')).toBeOnTheScreen();
  });

  test("Stop in the system's notification queues the recording", async () => {
    const { phone } = await recordTenSeconds();

    phone.lockScreen();
    phone.microphone.stopFromNotification();

    await waitFor(async () => expect(await isRecordingQueued(phone)).toBe(true));
  });
});

describe('a phone call', () => {
  async function interruptRecording() {
    const { phone } = await recordTenSeconds();
    phone.microphone.beginCall();
    await screen.findByText('Recording interrupted');
    phone.microphone.advanceClock(20);
    return phone;
  }

  test.each([
    ['resumes the file', {}],
    ['does not resume', { shouldResume: false }],
    ['overwrites the file', { shouldOverwriteFile: true }],
  ])('all audio is kept if the system then %s', async (description, systemBehaviour) => {
    const phone = await interruptRecording();

    phone.microphone.endCall(systemBehaviour);
    await screen.findByText('Recording');
    phone.microphone.advanceClock(15);
    await stopRecording(phone);

    await expectAllAudioSaved(phone);
  });

  test('the gap is shown', async () => {
    const phone = await interruptRecording();

    phone.microphone.endCall();

    expect(await screen.findByText(/Gap at 00:10/)).toBeOnTheScreen();
  });

  test('the gap is stored with the recording', async () => {
    const phone = await interruptRecording();
    phone.microphone.endCall();
    await screen.findByText('Recording');

    await stopRecording(phone);

    expect(await getRecording(phone)).toMatchObject({ gaps: [{ offsetSec: 10 }] });
  });

  test('a notification reports the interruption', async () => {
    const phone = await interruptRecording();

    expect([...phone.native.notifications.keys()]).toEqual(['interruption']);
  });

  test('its end does not restart a paused recording', async () => {
    const { phone } = await recordTenSeconds();
    await pauseRecording();

    phone.microphone.beginCall();
    phone.microphone.endCall();
    phone.microphone.advanceClock(20);
    await stopRecording(phone);

    expect((await readParts(phone)).map(decodeDurationSec)).toEqual([10]);
  });
});

describe('chunks', () => {
  test('a chunk is saved for each 30 seconds, before Stop', async () => {
    const { phone } = await openRecorderAndStart();

    phone.microphone.advanceClock(100);

    await waitFor(async () => expect(await listChunks(phone)).toHaveLength(3));
  });

  test('their borders have no gap and no repeat', async () => {
    const { phone } = await recordTenSeconds();
    phone.microphone.advanceClock(37);
    await findTimer('00:47');
    phone.microphone.advanceClock(48);

    await stopRecording(phone);

    await expectAllAudioSaved(phone);
  });

  test('a crash of the media server starts a new part', async () => {
    const { phone } = await recordTenSeconds();

    phone.microphone.crashMediaServer();
    await screen.findByText(/Gap at 00:10/);
    phone.microphone.advanceClock(5);
    await stopRecording(phone);

    expect((await readParts(phone)).map(decodeDurationSec)).toEqual([10, 5]);
  });
});

describe('a killed app', () => {
  async function killDuringRecording() {
    const { phone } = await openRecorderAndStart();
    phone.microphone.advanceClock(40);
    await findTimer('00:40');
    phone.microphone.advanceClock(35);
    phone.forceQuit();
    return phone;
  }

  test('the next launch saves every byte', async () => {
    const phone = await killDuringRecording();

    await phone.launchApp();

    await expectAllAudioSaved(phone);
  });

  test('the next launch queues the recording with a message', async () => {
    const phone = await killDuringRecording();

    await phone.launchApp();
    await screen.findByText(/Chalkline was closed during a recording/);

    expect(await isRecordingQueued(phone)).toBe(true);
  });

  test('a file that is cut off inside a frame decodes', async () => {
    const phone = await killDuringRecording();
    const sourceName = phone.listFiles().find((name) => name.endsWith('.aac'));
    const sourcePath = path.join(phone.native.documentDirectory, sourceName);
    truncateSync(sourcePath, statSync(sourcePath).size - 50);

    await phone.launchApp();

    expect((await readParts(phone)).map(decodeDurationSec)).toEqual([75]);
  });

  test('a recovery that fails on a full disk succeeds at a later launch', async () => {
    const phone = await killDuringRecording();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    phone.native.freeBytes = 0;
    await phone.launchApp();
    await screen.findByText(/An unfinished recording is kept/);

    phone.native.freeBytes = 1_000_000;
    await phone.launchApp();

    await expectAllAudioSaved(phone);
  });
});

describe('the four-hour limit', () => {
  test('a warning shows at 3 h 55 min', async () => {
    const { phone } = await openRecorderAndStart();

    phone.microphone.advanceClock(RECORDING_WARNING_SEC);

    expect(await screen.findByText('Less than 5 minutes left')).toBeOnTheScreen();
  });

  test('its notification counts only recorded time', async () => {
    const { phone } = await recordTenSeconds();
    await pauseRecording();

    await pressButton('Resume');
    await screen.findByText('Recording');

    const { delaySec } = phone.native.notifications.get('limitWarning');
    expect(delaySec).toBe(RECORDING_WARNING_SEC - 10);
  });

  test('Stop cancels its notifications', async () => {
    const { phone } = await recordTenSeconds();

    await stopRecording(phone);

    expect(phone.native.notifications.size).toBe(0);
  });

  test('a locked phone stops and saves at 4 h', async () => {
    const { phone } = await recordTenSeconds();

    phone.lockScreen();
    phone.microphone.advanceClock(MAX_RECORDING_SEC + 600);
    await screen.findByText('The recording reached 4 hours and was saved.');

    expect(await getRecording(phone)).toMatchObject({
      durationSec: MAX_RECORDING_SEC,
      sizeBytes: phone.microphone.getRecordedBytes().length,
    });
  });
});

describe('after Stop', () => {
  test('the recording is queued if the user leaves without a title', async () => {
    const { phone } = await recordTenSeconds();

    await pressButton('Stop');
    await phone.goBack();

    await waitFor(async () => expect(await isRecordingQueued(phone)).toBe(true));
  });

  test('a typed title is kept if the user goes back', async () => {
    const { phone, minutesId } = await recordTenSeconds();
    await stopRecording(phone);

    await enterText('Title', 'Roof walk');
    await phone.goBack();

    await waitFor(async () =>
      expect(await phone.getRecord('minutes', minutesId)).toMatchObject({ title: 'Roof walk' }),
    );
  });
});

describe('discarding', () => {
  async function discardRecording() {
    const { phone } = await openRecorderAndStart();
    phone.microphone.advanceClock(40);
    await findTimer('00:40');
    await pressButton('Discard recording');
    await pressButton('Discard');
    await waitForRoute(phone, 'Projects');
    return phone;
  }

  test('it removes the minutes', async () => {
    const phone = await discardRecording();

    expect(await phone.listRecords('minutes')).toEqual([]);
  });

  test('it removes all audio files', async () => {
    const phone = await discardRecording();

    expect(phone.listAudioFiles()).toEqual([]);
  });

  test('declining the confirmation keeps recording', async () => {
    const { phone } = await recordTenSeconds();

    await pressButton('Discard recording');
    await pressButton('Keep it');
    phone.microphone.advanceClock(5);

    expect(await findTimer('00:15')).toBeOnTheScreen();
  });
});
