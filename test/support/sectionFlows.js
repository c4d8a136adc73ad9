import path from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchMember } from './accountFlows.js';
import {
  enterText,
  pressButton,
  recordMeeting,
  seedMinutes,
  seedProject,
  waitForMinutesStatus,
} from './userFlows.js';

// Signing prints a PDF.
const SIGNING_TIMEOUT_MS = 120_000;
const TURN_DURATION_SEC = 8;

/** Records `fixtureName` on a member's phone, and ends in the editor of the processed minutes. */
export async function recordFixture(testServer, { type, fixtureName, durationSec }) {
  const { phone } = await launchMember(testServer);
  const projectId = await seedProject(phone);
  await phone.microphone.setInput(path.join(__dirname, '../fixtures/audio', fixtureName));
  const minutesId = await recordMeeting(phone, { projectId, type, durationSec });
  await waitForMinutesStatus(phone, minutesId, 'ready');
  return { phone, projectId, minutesId };
}

/** Has the server draft German minutes from `turns`, each `[speakerNumber, text]`. */
export async function draftGermanMinutes(testServer, { type, heldAt, turns }) {
  const { phone } = await launchMember(testServer);
  const projectId = await seedProject(phone, { name: 'Grundschule Süderelbe', language: 'de' });
  const minutesId = await seedMinutes(phone, { projectId, type, heldAt });
  await phone.syncNow();
  const transcript = turns.map(([speakerNumber, text], index) => ({
    speaker: `Speaker ${speakerNumber}`,
    startSec: index * TURN_DURATION_SEC,
    endSec: (index + 1) * TURN_DURATION_SEC,
    text,
  }));
  await testServer.seedDraft({ minutesId, transcript });
  await phone.syncNow();
  return { phone, projectId, minutesId };
}

async function drawSignature() {
  await screen.findByLabelText('Signature');
  // A gesture attaches its latest callbacks after the render.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 40, y: 200 },
      { state: State.ACTIVE, x: 120, y: 80 },
      { state: State.ACTIVE, x: 220, y: 240 },
      { state: State.END, x: 220, y: 240 },
    ]),
  );
}

/** Adds a signature on the open Signatures screen, and returns there. */
export async function addSignature(phone, { name, capacity, isDeclined = false }) {
  await pressButton('Add signature');
  await enterText('Name', name);
  await pressButton(capacity);
  if (isDeclined) await pressButton('Declined to sign', 'checkbox');
  else await drawSignature();
  await pressButton(isDeclined ? 'Record the refusal' : 'Sign');
  await waitFor(() => expect(phone.getRoute().name).toBe('Signatures'), {
    timeout: SIGNING_TIMEOUT_MS,
  });
}
