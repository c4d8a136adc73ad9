import { AppError } from '@chalkline/domain/errors';
import nodemailer from 'nodemailer';

export function createMailer(settings) {
  return nodemailer.createTransport(
    {
      url: settings.smtpUrl,
      connectionTimeout: 15_000,
      greetingTimeout: 15_000,
      socketTimeout: 120_000,
    },
    { from: settings.mailFrom, disableFileAccess: true, disableUrlAccess: true },
  );
}

/** The text of the SMTP reply is omitted, since it can quote the address. */
export function convertSmtpError({ code, responseCode, command }) {
  const isRecipientRejected = command === 'RCPT TO' && responseCode >= 500;
  const message = `sendMail failed with code (${code}) and responseCode (${responseCode})`;
  return new AppError(isRecipientRejected ? 'EMAIL_REJECTED' : 'MAIL_UNAVAILABLE', message);
}
