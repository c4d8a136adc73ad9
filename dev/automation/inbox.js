import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const MAIL_TIMEOUT_MS = 120_000;

/** Reads the development mail inbox at `inboxUrl`. */
export function createInboxClient(inboxUrl) {
  async function listMails(address) {
    const mails = await (await fetch(`${inboxUrl}/api/email`)).json();
    return mails.filter(({ to }) => to.some((recipient) => recipient.address === address));
  }

  /** Returns the mail to `address` at `mailIndex`, counted from the oldest. */
  async function waitForMail(address, mailIndex = 0) {
    const deadlineMs = Date.now() + MAIL_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
      const mail = (await listMails(address))[mailIndex];
      if (mail) return mail;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`No mail to address (${address}) arrived within ${MAIL_TIMEOUT_MS} ms`);
  }

  async function readAttachment(mail, contentType) {
    const { generatedFileName } = mail.attachments.find((file) => file.contentType === contentType);
    const response = await fetch(
      `${inboxUrl}/api/email/${mail.id}/attachment/${generatedFileName}`,
    );
    return Buffer.from(await response.arrayBuffer());
  }

  return { listMails, waitForMail, readAttachment };
}
