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
  waitUntil,
} from './support/recordings.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

const mergeGuest = ({ deviceId }, member) =>
  signInMember(server, { deviceId, email: member?.session.user.email });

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
    expect((await member.request('GET', `/files/${key}`)).status).toBe(200);
  });

  test('lets an upload go on', async () => {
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
    await guest.request('DELETE', `/projects/${projectId}`, undefined, headers);
    await guest.restoreRecord('project', projectId);
    const member = await mergeGuest(guest);
    await member.request('DELETE', `/projects/${projectId}`, undefined, headers);
    expect(await member.listRecords('project')).toHaveLength(1);
  });

  test("fills the gaps of the member's design, and keeps the guest's other text", async () => {
    const member = await signInMember(server);
    await member.patchRecord('company', COMPANY_ID, { name: 'Hale Architects' });
    const guest = await createGuest(server);
    await guest.patchRecord('company', COMPANY_ID, { name: 'Hale', footerText: 'Leeds' });
    await mergeGuest(guest, member);
    expect(await member.listRecords('company')).toMatchObject([
      { name: 'Hale Architects', footerText: 'Leeds' },
    ]);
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

  test('moves what is left of the trial into a new account', async () => {
    const guest = await createGuest(server);
    await server.setCredit(guest.userId, 12);
    const member = await mergeGuest(guest);
    expect(await member.getBalance()).toBe(12);
  });

  test('moves no second trial into an account', async () => {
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
    const { body } = await member.request('GET', '/credit/history');
    expect(body.entries).toMatchObject([
      { kind: 'refund', minutes: 1, minutesId },
      { kind: 'transfer', minutes: 29 },
    ]);
  });

  test("ends the guest's session", async () => {
    const guest = await createGuest(server);
    await mergeGuest(guest);
    expect((await guest.request('GET', '/credit')).status).toBe(401);
  });

  test('leaves the device a new, empty guest without a trial', async () => {
    const guest = await createGuest(server);
    await guest.createRecord('project');
    await mergeGuest(guest);
    const newGuest = await createGuest(server, guest.deviceId);
    expect(await newGuest.listRecords('project')).toEqual([]);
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
    await member.request('DELETE', '/account');
  });

  test('ends its sessions', async () => {
    expect((await member.request('GET', '/credit')).status).toBe(401);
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
