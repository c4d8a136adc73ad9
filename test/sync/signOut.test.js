import { readdirSync } from 'node:fs';
import { expect } from 'vitest';
import { countUnsentWork } from '../../mobile/src/db/unsentWork.js';
import { createEmail } from '../support/createEmail.js';
import { test, waitUntil } from './support/fixtures.js';
import {
  addFile,
  buildPhoto,
  createFinishedRecording,
  createSentVersion,
} from './support/records.js';

test('the warning counts unsent recordings, edits, photos and versions', async ({
  phone,
  meeting: { projectId, minutesId },
}) => {
  await createFinishedRecording(phone, minutesId);
  await createSentVersion(phone, minutesId);
  const storageKey = await addFile(phone, 'picture', Buffer.from('original'));
  const displayKey = await addFile(phone, 'picture', Buffer.from('display'));
  await phone.createRecord('attachment', buildPhoto({ projectId, storageKey, displayKey }));
  expect(await phone.runQuery(countUnsentWork)).toEqual({
    recordingCount: 1,
    editCount: 1,
    fileCount: 1,
    versionCount: 1,
  });
});

test('signing out removes the database and all media', async ({ phone, meeting }) => {
  await createFinishedRecording(phone, meeting.minutesId);
  await phone.session.signOut();
  const entries = readdirSync(phone.device.directory, { recursive: true, withFileTypes: true });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
});

test('a restart after signing out opens no account', async ({ backend, phone }) => {
  await phone.signIn(backend, createEmail());
  await phone.session.signOut();
  await phone.restartSession();
  expect(phone.session.getState().status).toBe('signedOut');
});

test('a sign-out without a server is revoked there later', async ({ backend, phone }) => {
  await phone.signIn(backend, createEmail());
  await phone.syncNow();
  const { authorization } = backend.listRequests().at(-1);
  backend.failRequests();
  await phone.session.signOut();
  await waitUntil(() => backend.listRequests(/sign-out/).length > 0);
  backend.clearFailures();
  await phone.restartSession();
  await waitUntil(() => !phone.device.secrets.values.has('revocations'));
  expect((await fetch(`${backend.url}/credit`, { headers: { authorization } })).status).toBe(401);
});

test('a refresh response that arrives during sign-out is dropped', async ({
  backend,
  network,
  phone,
}) => {
  await phone.signIn(backend, createEmail());
  backend.expireAccessTokens();
  network.injectFault(/refresh/, 'lateResponse');
  const sync = phone.syncNow();
  await network.waitForHeldResponse();
  await Promise.allSettled([sync, phone.session.signOut()]);
  await phone.restartSession();
  expect(phone.session.getState().status).toBe('signedOut');
});

test("a guest after a sign-out has none of the member's records", async ({
  backend,
  phone,
  meeting,
}) => {
  await phone.signIn(backend, createEmail());
  await phone.session.signOut();
  await phone.session.continueAsGuest();
  await phone.syncNow();
  expect(await phone.getRecord('project', meeting.projectId)).toBeNull();
});

test('deleting the account removes it from the server', async ({ backend, phone, meeting }) => {
  await phone.session.deleteAccount();
  expect(backend.getRecord(meeting.projectId)).toBeNull();
});

test('deleting the account signs out', async ({ phone }) => {
  await phone.session.deleteAccount();
  expect(phone.session.getState().status).toBe('signedOut');
});

test('an account deletion that fails keeps the local data', async ({ backend, phone, meeting }) => {
  backend.failRequests();
  await expect(phone.session.deleteAccount()).rejects.toThrow();
  expect(await phone.listRecords('project')).toMatchObject([{ id: meeting.projectId }]);
});
