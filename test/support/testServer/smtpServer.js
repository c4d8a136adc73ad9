import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

async function parseMail(stream, { envelope }) {
  const { from, replyTo, subject, text, attachments } = await simpleParser(stream);
  return {
    to: envelope.rcptTo[0].address,
    from: from.value[0].address,
    replyTo: replyTo?.value[0].address,
    subject,
    text,
    code: text?.match(/^\d{6}$/m)?.[0],
    attachments: attachments.map(({ filename, contentType, content }) => ({
      filename,
      contentType,
      content: content.toString('base64'),
    })),
  };
}

function matchesFilter(mail, { to = mail.to, subject = '', hasAttachment }) {
  return (
    mail.to === to &&
    mail.subject.includes(subject) &&
    (hasAttachment === undefined || hasAttachment === mail.attachments.length > 0)
  );
}

/** Starts an SMTP server on loopback. `onMail` is called before the sender gets its reply. */
export async function startSmtpServer(onMail) {
  const mails = [];
  const returnedMails = new Set();
  const responseCodes = new Map();
  const events = new EventEmitter().setMaxListeners(0);

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const responseCode = responseCodes.get(address);
      callback(responseCode && Object.assign(new Error('Mailbox unavailable'), { responseCode }));
    },
    onData(stream, session, callback) {
      parseMail(stream, session).then((mail) => {
        mails.push(mail);
        onMail(mail);
        events.emit('mail');
        callback();
      }, callback);
    },
  });
  // A killed sender resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function waitForMailIndex({ timeoutMs, ...filter }) {
    const signal = AbortSignal.timeout(timeoutMs);
    const isMatch = (mail) => !returnedMails.has(mail) && matchesFilter(mail, filter);
    while (!mails.some(isMatch)) {
      await once(events, 'mail', { signal }).catch(() => {
        throw new Error(`no mail matched ${JSON.stringify(filter)} within ${timeoutMs} ms`);
      });
    }
    const mailIndex = mails.findLastIndex(isMatch);
    returnedMails.add(mails[mailIndex]);
    return mailIndex;
  }

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    waitForMailIndex,
    setReply(address, responseCode) {
      responseCodes.set(address, responseCode);
    },
  };
}
