import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen, waitFor } from '@testing-library/react-native';
import { createPhone } from './phone.jsx';
import {
  enterText,
  pressButton,
  seedMinutes,
  seedProject,
  signIn,
  waitForRoute,
} from './userFlows.js';

// Each print starts Chromium twice.
const PRINT_TIMEOUT_MS = 120_000;

export const createAddress = (name) => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** Launches a guest's phone that has minutes with one decision. */
export async function launchGuestWithMinutes(testServer) {
  const phone = createPhone({ serverUrl: testServer.url });
  await phone.launchApp();
  const projectId = await seedProject(phone);
  const minutesId = await seedMinutes(phone, { projectId, heldAt: '2026-03-10T11:00:00.000Z' });
  const decisionId = await phone.createRecord('decision', { minutesId, text: 'Use brown tiles' });
  return { phone, projectId, minutesId, decisionId };
}

export async function launchMemberWithMinutes(testServer) {
  const fixture = await launchGuestWithMinutes(testServer);
  const email = createAddress('sender');
  await signIn(fixture.phone, testServer, email);
  return { ...fixture, email };
}

/** Waits for the PDF on screen, and returns its bytes. */
export async function readShownPdf() {
  const { props } = await screen.findByTestId('pdf-viewer', {}, { timeout: PRINT_TIMEOUT_MS });
  return readFileSync(fileURLToPath(props.source.uri ?? props.source));
}

/** Opens Export, and returns the bytes of the preview. */
export async function previewMinutes(phone, minutesId) {
  await phone.navigateToScreen('Export', { minutesId, intent: 'send' });
  return readShownPdf();
}

/** Presses the button `name`, and returns the file that the share sheet then receives. */
export async function pressAndReadSharedFile(phone, name) {
  const { sharedFiles } = phone.native;
  const fileCount = sharedFiles.length;
  await pressButton(name);
  await waitFor(() => expect(sharedFiles.length).toBeGreaterThan(fileCount), {
    timeout: PRINT_TIMEOUT_MS,
  });
  return sharedFiles.at(-1);
}

/** Shares the PDF on screen, and returns the file that the share sheet received. */
export function sharePreview(phone) {
  return pressAndReadSharedFile(phone, 'Share');
}

export async function enterRecipients(text) {
  await pressButton('Send');
  await enterText(/^(More r|R)ecipients$/, text);
}

/** Sends the PDF on screen to `recipientText` and the remembered recipients. Ends in Versions. */
export async function sendPreview(phone, recipientText) {
  await enterRecipients(recipientText);
  await pressButton(/^Send to/);
  await waitForRoute(phone, 'Versions');
}
