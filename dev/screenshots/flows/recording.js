import { MEETING_AUDIO_PATH } from '../../automation/microphoneInput.js';

// Each of these flows starts and ends on the screen of a project.

export async function captureAudioImport(session) {
  const { user, captureScreen, captureOfflineState, captureReadStates } = session;
  await user.pressButtons('New minutes');
  await captureScreen('types');
  await user.selectOption('Audio file');
  await user.pressButtons('Site meeting');
  await captureScreen('empty');
  await captureReadStates();
  await captureOfflineState();
  await user.chooseFile('Audio file', MEETING_AUDIO_PATH);
  await user.pressButtons('Draft the minutes');
  await user.getControl('Minutes options').waitFor();
  await captureScreen('processing');
  await user.pressButtons('Back');
}

export async function captureRecorder({ page, user, captureScreen, captureReadStates }) {
  await user.pressButtons('New minutes', 'General meeting');
  await captureScreen('empty', { maxPageCount: 2 });
  await captureReadStates();
  await user.startRecording();
  await user.pressButtons('Mark this');
  await captureScreen('recording');
  await user.pressButtons('Pause');
  await page.context().setOffline(true);
  await captureScreen('offline');
  await user.pressButtons('Stop');
  await user.getControl('Open the minutes').waitFor();
  await captureScreen('offline');
  await user.pressButtons('Open the minutes');
  await captureScreen('offline');
  await user.pressButtons('Back');
  await captureScreen('offline');
  await page.context().setOffline(false);
}

export async function captureFailedProcessing({ user, captureScreen }) {
  const file = { name: 'meeting.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('not audio') };
  await user.pressButtons('New minutes');
  await user.selectOption('Audio file');
  await user.pressButtons('General meeting');
  await user.chooseFile('Audio file', file);
  await user.pressButtons('Draft the minutes');
  await user.getText('No minutes could be drafted').waitFor();
  await captureScreen('failed');
  await user.pressButtons('Back');
}

export async function captureRecorderWithItems({ user, captureScreen, captureReadStates }) {
  await user.pressButtons('New minutes', 'Site meeting');
  await user.startRecording();
  await captureScreen('series', { maxPageCount: 2 });
  await user.pressButtons('Back');
  await captureScreen('recording');
  await user.pressButtons(/Back to the recorder/, 'Pause', 'Discard recording');
  await captureScreen('discard');
  await user.pressButtons('Keep it', 'Stop');
  await user.getControl('Open the minutes').waitFor();
  await captureScreen();
  await captureReadStates();
  await user.pressButtons('Back');
}
