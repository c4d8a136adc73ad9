import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMinutes } from '../../mobile/src/db/createMinutes.js';

const PROCESSING_TIMEOUT_MS = 240_000;

/** Waits until the control with this accessible `name` is enabled, and presses it. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}

/** Chooses `date` in the open native picker. `mode` is "date" or "time". */
export async function pickNativeDate(mode, date) {
  fireEvent(await screen.findByTestId(`native-${mode}-picker`), 'valueChange', {}, date);
}

/** Returns the route's params. */
export async function waitForRoute(phone, name) {
  await waitFor(() => expect(phone.getRoute().name).toBe(name));
  return phone.getRoute().params;
}

export function waitForMinutesStatus(phone, minutesId, status) {
  return waitFor(
    async () => expect(await phone.getRecord('minutes', minutesId)).toMatchObject({ status }),
    { timeout: PROCESSING_TIMEOUT_MS },
  );
}

export function seedProject(phone, fields) {
  const defaults = { name: 'Harbour School', language: 'en', createdAt: new Date().toISOString() };
  return phone.createRecord('project', { ...defaults, ...fields });
}

/** Creates "ready" minutes without a recording. `fields` must include `projectId`. */
export function seedMinutes(phone, fields) {
  return phone.writeDatabase((transaction) =>
    createMinutes(transaction, { type: 'site_meeting', ...fields }),
  );
}

/** Signs in with the code that `testServer` mails, without visiting the sign-in screen. */
export async function signIn(phone, testServer, email) {
  const { server, session } = await phone.getContext();
  await server.requestCode({ email, language: 'en' });
  const { code } = await testServer.waitForMail({ to: email });
  await session.signIn({ email, code });
}

export function confirmConsent() {
  return pressButton('Everyone present agreed to be recorded', 'checkbox');
}

/** Starts a recording on the open Recorder screen, and returns the id of its minutes. */
export async function startRecording(phone) {
  await confirmConsent();
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Pause' });
  return phone.getStore().getState().recorder.minutesId;
}

export async function stopRecording(phone) {
  await pressButton('Stop');
  await waitForRoute(phone, 'RecordingDetails');
}

/** Records `durationSec` of the microphone's input, and ends in the editor. Returns `minutesId`. */
export async function recordMeeting(phone, { projectId, type = 'site_meeting', durationSec = 60 }) {
  await phone.navigateToScreen('Recorder', { projectId, type });
  const minutesId = await startRecording(phone);
  phone.microphone.advanceClock(durationSec);
  await stopRecording(phone);
  await pressButton('Open the minutes');
  await waitForRoute(phone, 'MinutesEditor');
  return minutesId;
}
