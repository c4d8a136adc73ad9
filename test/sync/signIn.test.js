import { expect, onTestFinished, vi } from 'vitest';
import { startClient } from './support/client.js';
import { createEmail } from '../support/createEmail.js';
import { test } from './support/fixtures.js';
import {
  addFile,
  createFinishedRecording,
  createMeeting,
  startRecording,
} from './support/records.js';

async function expireSession(backend, phone) {
  const email = createEmail();
  await phone.signIn(backend, email);
  backend.revokeSessions();
  await expect(phone.syncNow()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  return email;
}

test('the first launch is an active guest and needs no request', async ({ backend, phone }) => {
  expect(phone.session.getState()).toMatchObject({ status: 'active', isGuest: true });
  expect(backend.listRequests()).toEqual([]);
});

test('a member stays signed in after a restart', async ({ backend, phone }) => {
  const email = createEmail();
  await phone.signIn(backend, email);
  await phone.restartSession();
  expect(phone.session.getState()).toMatchObject({ status: 'active', isGuest: false, email });
});

test("signing in joins the guest's records and the member's", async ({
  backend,
  phone,
  meeting,
}) => {
  const email = createEmail();
  await phone.signIn(backend, email);
  const newPhone = await startClient(backend.url);
  onTestFinished(newPhone.dispose);
  const { projectId } = await createMeeting(newPhone);
  await newPhone.syncNow();
  await newPhone.signIn(backend, email);
  await newPhone.syncNow();
  const projectIds = (await newPhone.listRecords('project')).map(({ id }) => id);
  expect(projectIds).toEqual([projectId, meeting.projectId]);
});

test('a running upload continues after signing in', async ({ backend, phone, meeting }) => {
  const recording = await startRecording(phone, meeting.minutesId);
  await recording.addChunk();
  phone.setOnline(true);
  await phone.flushSync();
  await recording.addChunk();
  await phone.signIn(backend, createEmail());
  await recording.addChunk();
  await phone.flushSync();
  expect(backend.getAudio(recording.id)).toEqual(recording.getBytes());
});

test('a wrong code leaves the guest working', async ({ backend, phone, meeting }) => {
  await expect(
    phone.session.signIn({ email: createEmail(), code: '000000' }),
  ).rejects.toMatchObject({ code: 'CODE_INVALID' });
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  await phone.syncNow();
  expect(backend.getRecord(meeting.decisionId).text).toBe('White');
});

test('edits made after a lost sign-in response reach the member', async ({
  backend,
  network,
  phone,
  meeting,
}) => {
  const credentials = await phone.requestCode(backend, createEmail());
  network.injectFault(/verify/, 'lostResponse');
  await expect(phone.session.signIn(credentials)).rejects.toThrow();
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  await expect(phone.syncNow()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  await phone.session.signIn(credentials);
  await phone.syncNow();
  expect(backend.getRecord(meeting.decisionId).text).toBe('White');
});

test('concurrent requests that receive a 401 share one refresh', async ({ backend, phone }) => {
  await phone.syncNow();
  backend.expireAccessTokens();
  const { server } = await phone.getContext();
  await Promise.all([server.getCredit(), server.getCreditHistory(), server.getChanges()]);
  expect(backend.listRequests(/refresh/)).toHaveLength(1);
});

test('a token is refreshed before it expires', async ({ backend, phone }) => {
  await phone.syncNow();
  vi.setSystemTime(Date.now() + 14 * 60_000);
  onTestFinished(vi.useRealTimers);
  await phone.syncNow();
  expect(backend.listRequests(/refresh/)).toHaveLength(1);
});

test('a lost refresh response does not end the session', async ({ backend, network, phone }) => {
  await phone.signIn(backend, createEmail());
  backend.expireAccessTokens();
  network.injectFault(/refresh/, 'lostResponse');
  await expect(phone.syncNow()).rejects.toMatchObject({ code: 'NETWORK_UNAVAILABLE' });
  await phone.syncNow();
  expect(phone.session.getState().status).toBe('active');
});

test("a guest's session is renewed without asking", async ({ backend, phone, meeting }) => {
  backend.revokeSessions();
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  await phone.syncNow();
  expect(backend.getRecord(meeting.decisionId).text).toBe('White');
});

test("a member's refused refresh expires the session", async ({ backend, phone }) => {
  await expireSession(backend, phone);
  await phone.restartSession();
  expect(phone.session.getState().status).toBe('expired');
});

test('an expired session keeps its data', async ({ backend, phone, meeting }) => {
  await expireSession(backend, phone);
  await phone.restartSession();
  expect(await phone.listRecords('project')).toMatchObject([{ id: meeting.projectId }]);
});

test("another member never sees an expired session's data", async ({ backend, phone, meeting }) => {
  await expireSession(backend, phone);
  await phone.signIn(backend, createEmail());
  expect(await phone.getRecord('project', meeting.projectId)).toBeNull();
});

test("an expired session's unsent work survives a guest session", async ({
  backend,
  phone,
  meeting,
}) => {
  const email = await expireSession(backend, phone);
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  const recording = await createFinishedRecording(phone, meeting.minutesId);
  const key = await addFile(phone, 'picture', Buffer.from('photo'));
  await phone.session.continueAsGuest();
  await phone.signIn(backend, email);
  phone.setOnline(true);
  await phone.flushSync();
  expect(backend.getRecord(meeting.decisionId).text).toBe('White');
  expect(backend.getAudio(recording.id)).toEqual(recording.getBytes());
  expect(backend.getFile(key)).toEqual(Buffer.from('photo'));
});
