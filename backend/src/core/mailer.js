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
