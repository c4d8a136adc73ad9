import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createGuest, createMinutes, hashBytes, signInMember } from './support/apiClient.js';
import { createEmail } from '../../test/support/createEmail.js';
import { PDF_BYTES, sendVersion } from './support/files.js';
import { waitUntil } from './support/waitUntil.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer({ settings: { MAILS_PER_DAY: 10 } });
let member;
let minutesId;
let recipient;

beforeEach(async () => {
  member = await signInMember(server);
  ({ minutesId } = await createMinutes(member));
  recipient = createEmail();
});

const mailVersion = (fields) =>
  sendVersion(member, minutesId, { kind: 'sent', sentTo: [recipient], ...fields });

function waitForDelivery(address, isExpected) {
  return waitUntil(async () => {
    const deliveries = await member.listRecords('delivery');
    return deliveries.find((delivery) => delivery.recipient === address && isExpected(delivery));
  });
}

describe('a version', () => {
  test('is refused to a guest', async () => {
    const guest = await createGuest(server);
    const { response } = await sendVersion(guest, (await createMinutes(guest)).minutesId);
    expect(response.errorCode).toBe('MEMBER_REQUIRED');
  });

  test.each([
    ['a missing PDF', 'UPLOAD_INCOMPLETE', { pdfKey: randomUUID() }],
    ['the hash of another PDF', 'CHECKSUM_MISMATCH', { pdfSha256: hashBytes('other') }],
  ])('with %s is refused with %s', async (_description, expectedCode, fields) => {
    expect((await sendVersion(member, minutesId, fields)).response.errorCode).toBe(expectedCode);
  });

  test('keeps its snapshot, with the order of its keys', async () => {
    const snapshot = { title: 'Zuerst\0', agendaItems: [{ heading: 'Façade' }] };
    const { id } = await sendVersion(member, minutesId, { snapshot });
    const version = await member.findRecord('sentVersion', id);
    expect(JSON.stringify(version.snapshot)).toBe(JSON.stringify(snapshot));
  });

  test.each([
    `update "sentVersions" set "fileName" = 'Other.pdf'`,
    'delete from "sentVersions"',
    'delete from projects',
    'truncate "sentVersions" cascade',
  ])('is protected by the database from: %s', async (statement) => {
    await sendVersion(member, minutesId);
    await expect(server.runQuery(statement)).rejects.toThrow('sentVersions is immutable');
  });

  test('keeps its minutes from being deleted', async () => {
    await sendVersion(member, minutesId);
    expect((await member.deleteRecord('minutes', minutesId)).errorCode).toBe(
      'MINUTES_HAVE_VERSIONS',
    );
  });

  test('restores minutes that another device deleted', async () => {
    await member.deleteRecord('minutes', minutesId);
    await sendVersion(member, minutesId);
    expect((await member.getMinutes(minutesId)).deletedAt).toBeNull();
  });

  test('makes later edits increment the revision once', async () => {
    await sendVersion(member, minutesId);
    await member.createRecord('decision', { minutesId, text: 'Later' });
    await member.patchRecord('minutes', minutesId, { title: 'Later' });
    expect((await member.getMinutes(minutesId)).revision).toBe(2);
  });
});

describe('the mail', () => {
  test('carries the uploaded PDF under its name', async () => {
    await mailVersion({ fileName: 'Mühlenstraße Protokoll.pdf' });
    const { attachments } = await server.waitForMail({ to: recipient });
    expect(attachments).toMatchObject([
      { filename: 'Mühlenstraße Protokoll.pdf', content: PDF_BYTES },
    ]);
  });

  test('has the sender as Reply-To', async () => {
    await mailVersion();
    expect((await server.waitForMail({ to: recipient })).replyTo).toBe(member.session.user.email);
  });

  test('carries the next meeting as an .ics file', async () => {
    const calendarEvent = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n';
    await mailVersion({ calendarEvent });
    const { attachments } = await server.waitForMail({ to: recipient });
    expect(attachments[1]).toMatchObject({
      contentType: 'text/calendar',
      content: Buffer.from(calendarEvent),
    });
  });

  test('keeps a subject with a line break in one header', async () => {
    await mailVersion({ subject: 'Week 1\r\nBcc: other@firm.test' });
    expect((await server.waitForMail({ to: recipient })).subject).toBe(
      'Week 1 Bcc: other@firm.test',
    );
  });

  test('is copied to the sender', async () => {
    await mailVersion({ message: 'As discussed.' });
    const mail = await server.waitForMail({ to: member.session.user.email, hasAttachment: true });
    expect(mail.text).toBe('As discussed.');
  });

  test('is queued once for a double tap', async () => {
    const id = randomUUID();
    await Promise.all([mailVersion({ id }), mailVersion({ id })]);
    const deliveries = await member.listRecords('delivery');
    expect(deliveries.filter(({ isSenderCopy }) => !isSenderCopy)).toHaveLength(1);
  });

  test('is not queued for a shared version', async () => {
    await mailVersion({ kind: 'shared' });
    expect(await member.listRecords('delivery')).toEqual([]);
  });

  test("shows the server's reply for each recipient", async () => {
    const unknownRecipient = createEmail();
    await server.setSmtpReply(unknownRecipient, 550);
    await mailVersion({ sentTo: [unknownRecipient, recipient] });
    const isAttempted = ({ attemptedAt }) => attemptedAt;
    expect(await waitForDelivery(unknownRecipient, isAttempted)).toMatchObject({
      state: 'refused',
      serverReply: '550 Mailbox unavailable',
    });
    expect(await waitForDelivery(recipient, isAttempted)).toMatchObject({
      state: 'accepted',
      serverReply: expect.stringMatching(/^250 /),
    });
  });

  test('is retried after a temporary refusal', async () => {
    await server.setSmtpReply(recipient, 451);
    await mailVersion({ subject: 'Week 1' });
    await waitForDelivery(
      recipient,
      ({ state, attemptedAt }) => state === 'waiting' && attemptedAt,
    );
    await server.setSmtpReply(recipient, null);
    expect((await server.waitForMail({ to: recipient })).subject).toBe('Week 1');
  });

  test("is refused past the account's daily limit", async () => {
    const { response } = await mailVersion({ sentTo: Array.from({ length: 10 }, createEmail) });
    expect(response.errorCode).toBe('LIMIT_EXCEEDED');
  });
});
