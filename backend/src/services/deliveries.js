import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { findUser } from '../repositories/accounts.js';
import { claimDelivery, listDueDeliveries, postponeDelivery } from '../repositories/deliveries.js';
import { enqueueJob } from '../repositories/jobs.js';
import { findRecord, insertRecords, updateRecord } from '../repositories/records.js';
import { withOwnerLock } from './access.js';
import { getFile } from './files.js';
import { assertMailQuota } from './quotas.js';

// With these values, a mail is retried for three days.
const MAX_RETRY_DELAY_SEC = 15 * 60;
const MAX_ATTEMPT_COUNT = 300;

function enqueueDelivery(database, deliveryId, delaySec = 0) {
  return enqueueJob(database, 'sendDelivery', { deliveryId }, { delaySec });
}

/** Enqueues one mail for each recipient, and a copy for a sender who is not a recipient. */
export async function createDeliveries({ settings }, account, sentVersionId, recipients) {
  const sender = await findUser(account.database, account.userId);
  const deliveries = [...new Set([...recipients, sender.email])].map((recipient) => ({
    id: randomUUID(),
    sentVersionId,
    recipient,
    isSenderCopy: !recipients.includes(recipient),
  }));
  await assertMailQuota(settings, account, deliveries.length);
  await insertRecords(account, 'delivery', deliveries);
  for (const { id } of deliveries) await enqueueDelivery(account.database, id);
}

/** Leases a delivery, and returns it with what its mail needs. Returns nothing unless it is due. */
export function acquireDelivery({ database, settings }, deliveryId) {
  return withOwnerLock(database, 'delivery', deliveryId, async (account) => {
    const delivery = await claimDelivery(account.database, deliveryId, settings.jobLeaseSec);
    if (!delivery) return null;
    const version = await findRecord(account, 'sentVersion', delivery.sentVersionId);
    const sender = await findUser(account.database, account.userId);
    return { ...delivery, version, sender, pdfFile: await getFile(account, version.pdfKey) };
  });
}

export function renewDeliveryLease({ database, settings }, deliveryId) {
  return postponeDelivery(database, deliveryId, settings.jobLeaseSec);
}

async function composeMail({ storage, settings }, { id, recipient, version, sender, pdfFile }) {
  const pdfBytes = await buffer(await storage.openObject(pdfFile.objectKey));
  const attachments = [
    { filename: version.fileName, contentType: 'application/pdf', content: pdfBytes },
  ];
  if (version.calendarEvent) {
    const contentType = 'text/calendar; charset=utf-8';
    attachments.push({ filename: 'meeting.ics', contentType, content: version.calendarEvent });
  }
  return {
    envelope: { from: settings.mailFrom, to: { address: recipient } },
    to: [...new Set(version.sentTo)].map((address) => ({ address })),
    replyTo: { address: sender.email },
    // A constant id lets a mailbox drop the duplicate that a lost SMTP reply causes.
    messageId: `<${id}@${settings.mailFrom.match(/@([^@>\s]+)[^@]*$/)[1]}>`,
    subject: version.subject || version.fileName,
    text: version.message || version.subject || version.fileName,
    attachments,
  };
}

/** A 5xx reply to AUTH or MAIL FROM is a configuration error, so it is retried. */
function isPermanentRejection({ responseCode, command }) {
  return responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);
}

/** Submits the mail to the SMTP server, and returns the new `{ state, serverReply }`. */
export async function sendDeliveryMail(context, delivery) {
  const mail = await composeMail(context, delivery);
  try {
    const { response } = await context.mailer.sendMail(mail);
    return { state: 'accepted', serverReply: response };
  } catch (error) {
    const { code, responseCode } = error;
    context.logger.warn({ deliveryId: delivery.id, code, responseCode }, 'mail was not accepted');
    const isFinal = isPermanentRejection(error) || delivery.attemptCount >= MAX_ATTEMPT_COUNT;
    return { state: isFinal ? 'refused' : 'waiting', serverReply: error.response ?? null };
  }
}

export function saveDeliveryResult({ database }, delivery, result) {
  return withOwnerLock(database, 'delivery', delivery.id, async (account) => {
    const attemptedAt = new Date().toISOString();
    await updateRecord(account, 'delivery', delivery.id, { ...result, attemptedAt });
    if (result.state !== 'waiting') return;
    const retryDelaySec = Math.min(2 ** delivery.attemptCount, MAX_RETRY_DELAY_SEC);
    await postponeDelivery(account.database, delivery.id, retryDelaySec);
    await enqueueDelivery(account.database, delivery.id, retryDelaySec);
  });
}

/** Enqueues the deliveries whose worker was killed. Those that have a waiting job keep it. */
export async function enqueueAbandonedDeliveries({ database }) {
  for (const { id } of await listDueDeliveries(database)) await enqueueDelivery(database, id);
}
