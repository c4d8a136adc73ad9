import { randomUUID } from 'node:crypto';
import { COMPANY_ID } from '@chalkline/domain/entities/company';
import { beforeAll, describe, expect, test } from 'vitest';
import { createGuest, createMinutes, signInMember } from './support/apiClient.js';
import { createPhoto, hasStoredObject, sendVersion, uploadPicture } from './support/files.js';
import {
  createRecording,
  createSilentAudio,
  submitRecording,
  uploadChunk,
  waitForStatus,
} from './support/recordings.js';
import { waitUntil } from './support/waitUntil.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const mergeGuest = ({ deviceId }, member) =>
  signInMember(server, { deviceId, email: member?.session.user.email });

async function mergeCompanies(memberFields, guestFields) {
  const member = await signInMember(server);
  await member.patchRecord('company', COMPANY_ID, memberFields);
  const guest = await createGuest(server);
  await guest.patchRecord('company', COMPANY_ID, guestFields);
  await mergeGuest(guest, member);
  return member;
}

describe('signing in', () => {
  test("sends the guest's records to the member's other devices", async () => {
    const guest = await createGuest(server);
    const { projectId, minutesId } = await createMinutes(guest);
    const tablet = await signInMember(server);
    const { cursor } = await tablet.pullChanges();
    await mergeGuest(guest, tablet);
    const { changes } = await tablet.pullChanges(cursor);
    expect(changes.map(({ record }) => record.id)).toEqual([projectId, minutesId]);
  });

  test("keeps the guest's files", async () => {
    const guest = await createGuest(server);
    const { key } = await uploadPicture(guest);
    const member = await mergeGuest(guest);
    expect((await member.sendRequest('GET', `/files/${key}`)).status).toBe(200);
  });

  test("lets the member resume the guest's upload", async () => {
    const guest = await createGuest(server);
    const { recordingId } = await createRecording(guest);
    await uploadChunk(guest, recordingId, Buffer.alloc(100));
    const member = await mergeGuest(guest);
    const response = await uploadChunk(member, recordingId, Buffer.alloc(50), { offset: 100 });
    expect(response.body).toEqual({ uploadedBytes: 150 });
  });

  test("keeps the guest's idempotency keys", async () => {
    const guest = await createGuest(server);
    const projectId = await guest.createRecord('project');
    const headers = { 'idempotency-key': randomUUID() };
    await guest.sendRequest('DELETE', `/projects/${projectId}`, undefined, headers);
    await guest.restoreRecord('project', projectId);
    const member = await mergeGuest(guest);
    await member.sendRequest('DELETE', `/projects/${projectId}`, undefined, headers);
    expect(await member.listRecords('project')).toHaveLength(1);
  });

  test("copies the guest's design into the member's empty fields", async () => {
    const member = await mergeCompanies(
      { name: 'Hale Architects' },
      { name: 'Hale', footerText: 'Leeds' },
    );
    expect(await member.listRecords('company')).toMatchObject([
      { name: 'Hale Architects', footerText: 'Leeds' },
    ]);
  });

  test("stores the guest's differing design text as a conflict", async () => {
    const member = await mergeCompanies(
      { name: 'Hale Architects' },
      { name: 'Hale', footerText: 'Leeds' },
    );
    expect(await member.listRecords('conflict')).toMatchObject([
      { fieldName: 'name', text: 'Hale' },
    ]);
  });

  test("does not apply the guest's retention period to an existing member's audio", async () => {
    const member = await signInMember(server);
    const guest = await createGuest(server);
    await guest.patchRecord('company', COMPANY_ID, { audioRetentionDays: 7 });
    await mergeGuest(guest, member);
    expect(await member.listRecords('company')).toMatchObject([{ audioRetentionDays: null }]);
  });

  test('transfers the remaining trial credit to a new account', async () => {
    const guest = await createGuest(server);
    await server.setCredit(guest.userId, 12);
    const member = await mergeGuest(guest);
    expect(await member.getBalance()).toBe(12);
  });

  test('transfers no second trial to an account', async () => {
    const member = await signInMember(server);
    await mergeGuest(await createGuest(server), member);
    expect(await member.getBalance()).toBe(30);
  });

  test("refunds the guest's charge to the member", async () => {
    await server.stopProcess('worker');
    const guest = await createGuest(server);
    const { minutesId } = await submitRecording(guest, [createSilentAudio(5)]);
    const member = await mergeGuest(guest);
    await server.startProcess('worker');
    await waitForStatus(member, minutesId, 'failed');
    const { body } = await member.sendRequest('GET', '/credit/history');
    expect(body.entries).toMatchObject([
      { kind: 'refund', minutes: 1, minutesId },
      { kind: 'transfer', minutes: 29 },
    ]);
  });

  test("ends the guest's session", async () => {
    const guest = await createGuest(server);
    await mergeGuest(guest);
    expect((await guest.sendRequest('GET', '/credit')).status).toBe(401);
  });

  test('leaves the device a new guest without records', async () => {
    const guest = await createGuest(server);
    await guest.createRecord('project');
    await mergeGuest(guest);
    const newGuest = await createGuest(server, guest.deviceId);
    expect(await newGuest.listRecords('project')).toEqual([]);
  });

  test("gives the device's new guest no trial", async () => {
    const guest = await createGuest(server);
    await mergeGuest(guest);
    const newGuest = await createGuest(server, guest.deviceId);
    expect(await newGuest.getBalance()).toBe(0);
  });
});

describe('deleting an account', () => {
  let member;
  let objectIds;

  beforeAll(async () => {
    member = await signInMember(server);
    const { projectId, minutesId, recordingId } = await createRecording(member);
    await uploadChunk(member, recordingId, Buffer.alloc(100));
    const photo = await createPhoto(member, { projectId });
    const { pdfKey } = await sendVersion(member, minutesId);
    objectIds = [recordingId, photo.key, pdfKey];
    await member.sendRequest('DELETE', '/account');
  });

  test('ends its sessions', async () => {
    expect((await member.sendRequest('GET', '/credit')).status).toBe(401);
  });

  test('erases its versions', async () => {
    expect(await server.runQuery('select id from "sentVersions"')).toEqual([]);
  });

  test('removes its audio, pictures and PDFs', async () => {
    for (const id of objectIds) {
      await expect(waitUntil(async () => !(await hasStoredObject(server, id)))).resolves.toBe(true);
    }
  });
});
