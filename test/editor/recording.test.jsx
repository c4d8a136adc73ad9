import { act, screen, waitFor } from '@testing-library/react-native';
import { updateUpload } from '../../mobile/src/db/recordingUploads.js';
import { updateRow } from '../../mobile/src/db/rows.js';
import { mergePreferences } from '../../mobile/src/store/preferences.js';
import { startTestServer } from '../support/testServer.js';
import {
  pressButton,
  recordMeeting,
  startRecording,
  waitForMinutesStatus,
} from '../support/userFlows.js';
import {
  launchWithMinutes,
  openDraftedMinutes,
  openEditor,
  pressButtonAt,
  storeDraft,
} from './editorSupport.js';

// Indexes among the buttons named "Play what was said".
const ROOF_SOURCE_INDEX = 0;
const DECISION_SOURCE_INDEX = 1;

let server;

// Without a worker, uploaded minutes stay "processing".
beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});

afterAll(() => server.stop());

async function recordAndUploadMeeting() {
  const { phone, projectId } = await launchWithMinutes(server);
  const minutesId = await recordMeeting(phone, { projectId });
  await waitForMinutesStatus(phone, minutesId, 'processing');
  return { phone, minutesId };
}

describe('playback', () => {
  async function openPlayableMinutes() {
    const { phone, minutesId } = await recordAndUploadMeeting();
    await storeDraft({ server, phone, minutesId });
    await screen.findByDisplayValue('Use brown tiles');
    await screen.findByDisplayValue('Roof');
    const getPlayer = () => phone.native.players.at(-1);
    return {
      phone,
      expectPlayer: (expected) => waitFor(() => expect({ ...getPlayer() }).toMatchObject(expected)),
      updatePlayer: (status) => act(() => getPlayer().updateStatus(status)),
    };
  }

  test('a line plays only the seconds that it came from', async () => {
    const { expectPlayer, updatePlayer } = await openPlayableMinutes();
    await pressButtonAt('Play what was said', DECISION_SOURCE_INDEX);
    await expectPlayer({ playing: true, currentTime: 16 });
    updatePlayer({ currentTime: 20.1 });
    await expectPlayer({ playing: false });
  });

  test('the time between cited segments is skipped', async () => {
    const { expectPlayer, updatePlayer } = await openPlayableMinutes();
    await pressButtonAt('Play what was said', ROOF_SOURCE_INDEX);
    await expectPlayer({ playing: true });
    updatePlayer({ currentTime: 4.1 });
    await expectPlayer({ playing: true, currentTime: 8 });
  });

  test("a speaker's sample is a segment that was understood", async () => {
    const { expectPlayer } = await openPlayableMinutes();
    await pressButton('Play a sample of Speaker 3');
    await expectPlayer({ playing: true, currentTime: 48 });
  });

  test('the speed cycles through 1.5, 2 and 1', async () => {
    const { expectPlayer } = await openPlayableMinutes();
    await pressButton('Play the recording');
    for (const playbackRate of [1.5, 2, 1]) {
      await pressButton('Playback speed');
      await expectPlayer({ playing: true, playbackRate });
    }
  });

  test('leaving the editor releases the player', async () => {
    const { phone, expectPlayer } = await openPlayableMinutes();
    await pressButton('Play the recording');
    await expectPlayer({ playing: true });
    await phone.navigateToScreen('ProjectForm');
    await expectPlayer({ playing: false, isRemoved: true });
  });

  test('a pause by the system shows the play button', async () => {
    const { expectPlayer, updatePlayer } = await openPlayableMinutes();
    await pressButton('Play the recording');
    await expectPlayer({ playing: true });
    updatePlayer({ playing: false });
    expect(await screen.findByRole('button', { name: 'Play the recording' })).toBeOnTheScreen();
  });

  test('a player error is reported', async () => {
    const { expectPlayer, updatePlayer } = await openPlayableMinutes();
    await pressButton('Play the recording');
    await expectPlayer({ playing: true });
    updatePlayer({ error: 'connection reset' });
    expect(await screen.findByText(/could not be played/)).toBeOnTheScreen();
  });

  test('offline, a line shows its words', async () => {
    const { phone } = await openDraftedMinutes(server);
    phone.setOnline(false);
    await screen.findByText(/^Offline/);
    await pressButtonAt('Play what was said', DECISION_SOURCE_INDEX);
    expect(await screen.findByText(/going with the brown tiles/)).toBeOnTheScreen();
  });

  test('offline, a message explains that playback needs a connection', async () => {
    const { phone } = await openDraftedMinutes(server);
    phone.setOnline(false);
    await screen.findByText(/^Offline/);
    await pressButtonAt('Play what was said', DECISION_SOURCE_INDEX);
    expect(await screen.findByText(/Listening needs a connection/)).toBeOnTheScreen();
  });

  test('no player is created during a recording', async () => {
    const { phone, projectId, minutesId } = await openDraftedMinutes(server);
    await phone.navigateToScreen('Recorder', { projectId, type: 'site_meeting' });
    await startRecording(phone);
    await openEditor(phone, minutesId);
    await pressButton('Play the recording');
    await screen.findByText(/while a recording is running/);
    expect(phone.native.players).toHaveLength(0);
  });
});

describe('status', () => {
  async function openMinutesWithStatus(values) {
    const context = await openDraftedMinutes(server);
    await context.phone.writeDatabase((transaction) =>
      updateRow(transaction, 'minutes', context.minutesId, values),
    );
    return context;
  }

  test('a recording made offline waits for signal, and then continues', async () => {
    const { phone, projectId } = await launchWithMinutes(server);
    phone.setOnline(false);
    await recordMeeting(phone, { projectId });
    await screen.findByText('Waiting for signal');
    phone.setOnline(true);
    expect(await screen.findByText('Processing the recording')).toBeOnTheScreen();
  });

  test('an upload that is under way shows its progress', async () => {
    const { phone, projectId } = await launchWithMinutes(server);
    phone.native.shouldDropResponse = ({ path }) => path.startsWith('/recordings');
    await recordMeeting(phone, { projectId });
    expect(
      await screen.findByRole('progressbar', { name: 'Uploading the recording' }),
    ).toBeOnTheScreen();
  });

  test('a refused upload shows its reason', async () => {
    const { phone, projectId } = await launchWithMinutes(server);
    phone.setOnline(false);
    await recordMeeting(phone, { projectId });
    const [recording] = await phone.listRecords('recording');
    await phone.writeDatabase((transaction) =>
      updateUpload(transaction, recording.id, { errorCode: 'LIMIT_EXCEEDED' }),
    );
    expect(await screen.findByText('The upload failed')).toBeOnTheScreen();
    expect(screen.getByText(/A limit of your account was reached/)).toBeOnTheScreen();
  });

  test('without a server, a recording asks for its address', async () => {
    const { phone, projectId } = await launchWithMinutes({ url: null });
    await recordMeeting(phone, { projectId });
    await pressButton('Enter the address');
    expect(await screen.findByLabelText('Address')).toBeOnTheScreen();
  });

  test('audio that is still on another phone is named as the reason for waiting', async () => {
    await openMinutesWithStatus({ status: 'recorded' });
    expect(await screen.findByText(/still on the phone that made it/)).toBeOnTheScreen();
  });

  test('allowing mobile data ends the wait for Wi-Fi', async () => {
    const { phone, projectId } = await launchWithMinutes(server);
    act(() => {
      phone.getStore().dispatch(mergePreferences({ isWifiOnly: true }));
    });
    phone.setNetworkType('CELLULAR');
    await recordMeeting(phone, { projectId });
    await screen.findByText('Waiting for Wi-Fi');
    await pressButton('Allow mobile data');
    expect(await screen.findByText('Processing the recording')).toBeOnTheScreen();
  });

  test('a guest who lacks credit sees the missing minutes', async () => {
    const { phone, projectId } = await launchWithMinutes(server);
    await phone.syncNow();
    await server.setCredit('all', 1);
    await recordMeeting(phone, { projectId, durationSec: 150 });
    expect(await screen.findByText(/^2 minutes of credit are missing/)).toBeOnTheScreen();
  });

  test('a guest who lacks credit is offered Sign in', async () => {
    const { phone, projectId } = await launchWithMinutes(server);
    await phone.syncNow();
    await server.setCredit('all', 1);
    await recordMeeting(phone, { projectId, durationSec: 150 });
    expect(await screen.findByRole('button', { name: 'Sign in to add credit' })).toBeOnTheScreen();
  });

  test('processing shows its step, progress and time left', async () => {
    const { minutesId, phone } = await recordAndUploadMeeting();
    await server.runQuery(
      `update minutes set "processingStep" = 'diarizing', progress = 0.6, "remainingSec" = 170
       where id = $1`,
      [minutesId],
    );
    // An edit makes the server deliver the whole record again.
    await phone.updateRecord('minutes', minutesId, { title: 'Week 12' });
    expect(await screen.findByText('Telling the speakers apart')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { value: { now: 60 } })).toBeOnTheScreen();
    expect(screen.getByText('About 3 minutes left')).toBeOnTheScreen();
  });

  test('a missing language model is named as the reason for waiting', async () => {
    await openMinutesWithStatus({ status: 'recorded', statusReason: 'LANGUAGE_UNAVAILABLE' });
    expect(await screen.findByText('Waiting for this language')).toBeOnTheScreen();
  });

  test('a failure shows its reason', async () => {
    await openMinutesWithStatus({ status: 'failed', statusReason: 'NO_SPEECH' });
    expect(await screen.findByText(/No speech was found/)).toBeOnTheScreen();
  });

  test('Retry asks the server to process again', async () => {
    const { phone, minutesId } = await openMinutesWithStatus({
      status: 'failed',
      statusReason: 'PROCESSING_FAILED',
    });
    await pressButton('Retry');
    await waitFor(() =>
      expect(phone.native.requests.map(({ path }) => path)).toContain(
        `/minutes/${minutesId}/process`,
      ),
    );
  });

  test('the stored consent is shown', async () => {
    await recordAndUploadMeeting();
    expect(await screen.findByText(/^Consent to record confirmed/)).toBeOnTheScreen();
  });

  test('an interruption is shown with its position', async () => {
    const { phone, listValues } = await openDraftedMinutes(server);
    const [recordingId] = await listValues('recording', 'id');
    await phone.updateRecord('recording', recordingId, {
      gaps: [{ offsetSec: 754, durationSec: 90 }],
    });
    expect(await screen.findByText(/12:34/)).toBeOnTheScreen();
  });
});

describe('processing again in the other language', () => {
  async function requestGerman() {
    await pressButton('Minutes options');
    await pressButton('Process again in German');
    await pressButton('Process again');
  }

  test('it costs no credit', async () => {
    const { phone, minutesId } = await recordAndUploadMeeting();
    await storeDraft({ server, phone, minutesId });
    const { server: serverClient } = await phone.getContext();
    const { minutesRemaining } = await serverClient.getCredit();

    await requestGerman();

    // Which of the two shows depends on whether this machine has a German model.
    await screen.findByText(/Processing the recording|Waiting for this language/);
    expect(await serverClient.getCredit()).toMatchObject({ minutesRemaining });
  });

  test('an unreliable transcript offers it', async () => {
    const { phone, minutesId } = await recordAndUploadMeeting();
    await storeDraft({ server, phone, minutesId, draft: { isReliable: false } });
    await pressButton('Process again in German');
    await screen.findByText(/Processing the recording|Waiting for this language/);
    expect(await phone.getRecord('minutes', minutesId)).toMatchObject({ language: 'de' });
  });

  test('keeping the draft of an unreliable transcript removes the notice', async () => {
    const { phone, minutesId } = await recordAndUploadMeeting();
    await storeDraft({ server, phone, minutesId, draft: { isReliable: false } });
    await screen.findByText('Little was understood as English');
    await pressButton('Keep this draft');
    await waitFor(() => expect(screen.queryByText(/^Little was understood/)).not.toBeOnTheScreen());
    expect(await phone.getRecord('minutes', minutesId)).toMatchObject({ status: 'ready' });
  });

  test('keeps the language when the server cannot be reached', async () => {
    const { phone, expectMinutes } = await openDraftedMinutes(server);
    phone.setOnline(false);
    await requestGerman();
    await screen.findByText(/server cannot be reached/);
    await expectMinutes({ language: 'en' });
  });
});
