import { afterEach, expect, vi } from 'vitest';
import { createRecorder } from '../../mobile/src/recording/recorder.js';
import { test, waitUntil } from '../sync/support/fixtures.js';
import { createFakeMicrophone } from './support/microphone.js';

const HOUR_MS = 60 * 60 * 1000;

/** While `call.isActive`, the capture is interrupted and no new one can be prepared. */
function createInterruptibleMicrophone(directory, call) {
  const microphone = createFakeMicrophone(directory);
  const getState = () => ({ status: 'interrupted' });
  async function prepareCapture() {
    call.prepareCount += 1;
    if (call.prepareCount === 1) return { ...(await microphone.prepareCapture()), getState };
    if (call.isActive) throw new Error('the microphone is in use');
    return microphone.prepareCapture();
  }
  return { ...microphone, prepareCapture };
}

afterEach(() => vi.useRealTimers());

test('recording resumes after a call during which the clock was set back', async ({
  phone,
  meeting,
}) => {
  const call = { isActive: true, prepareCount: 0 };
  const device = {
    ...phone.device,
    microphone: createInterruptibleMicrophone(phone.device.directory, call),
    notifications: { async scheduleNotification() {}, async cancelNotification() {} },
  };
  let state;
  const onChange = (nextState) => (state = nextState);
  const recorder = createRecorder({ ...(await phone.getContext()), device, onChange });
  await recorder.startRecording({
    projectId: meeting.projectId,
    type: 'meeting',
    notificationTexts: {},
  });
  await waitUntil(() => call.prepareCount > 1);

  vi.setSystemTime(Date.now() - HOUR_MS);
  call.isActive = false;
  await waitUntil(() => state.status === 'recording');
  expect(state.gaps).toEqual([{ offsetSec: 0, durationSec: 0 }]);
  await recorder.dispose();
});
