import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

// Jest compiles this file to CommonJS and resolves packages as a phone does. So it imports only
// Node's own modules, and a supervisor process does the work. Tests run in the repository's root.
const SUPERVISOR_PATH = path.resolve('test/support/testServer/supervisor.js');
const MAIL_TIMEOUT_MS = 60_000;

/** Settings for benchmarks. An empty value selects the default instead of the tests' own value. */
export const PRODUCTION_DEFAULTS = { DATABASE_POOL_SIZE: '', WORKER_NICENESS: '' };

function connectSupervisor(onMail) {
  const child = fork(SUPERVISOR_PATH, { execArgv: [] });
  const pendingCalls = new Map();
  let callCount = 0;
  child.on('message', ({ mail, callId, result, errorMessage }) => {
    if (mail) onMail(mail);
    else if (errorMessage) pendingCalls.get(callId).reject(new Error(errorMessage));
    else pendingCalls.get(callId).resolve(result);
  });
  const exited = once(child, 'exit').then(([exitCode]) => {
    const error = new Error(`the test server's supervisor exited with ${exitCode}`);
    for (const { reject } of pendingCalls.values()) reject(error);
  });

  return {
    callCommand: (commandName, ...commandArguments) =>
      new Promise((resolve, reject) => {
        callCount += 1;
        pendingCalls.set(callCount, { resolve, reject });
        child.send({ callId: callCount, commandName, commandArguments });
      }),
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}

function decodeMail(mail) {
  const attachments = mail.attachments.map((attachment) => ({
    ...attachment,
    content: Buffer.from(attachment.content, 'base64'),
  }));
  return { ...mail, attachments };
}

/**
 * Starts the production API and worker as child processes, on a new database and a real SMTP server.
 * `settings` holds environment variables, as in .env.example.
 *
 * A mail is `{ to, from, replyTo, subject, text, code, attachments }`, where `to` is the envelope's
 * recipient, and each attachment is `{ filename, contentType, content }`.
 */
export async function startTestServer({
  hasWorker = true,
  printsErrors = true,
  settings = {},
} = {}) {
  const mails = [];
  const { callCommand, stop } = connectSupervisor((mail) => mails.push(decodeMail(mail)));
  const options = { hasWorker, printsErrors, settings };
  const { url, environment } = await callCommand('startServices', options).catch(async (error) => {
    await stop();
    throw error;
  });

  return {
    url,
    environment,
    databaseUrl: environment.DATABASE_URL,
    stop,

    listMails: () => [...mails],
    /** Waits for a matching mail that no earlier call returned, and returns the newest one. */
    async waitForMail({ to, subject, hasAttachment, timeoutMs = MAIL_TIMEOUT_MS }) {
      return mails[await callCommand('waitForMail', { to, subject, hasAttachment, timeoutMs })];
    },
    /** Makes the SMTP server answer `address` with `responseCode`, or accept it again with null. */
    setSmtpReply: (address, responseCode) => callCommand('setSmtpReply', address, responseCode),

    /** Sets the balance of `userId`, or with "all" of every account that exists. */
    setCredit: (userId, minutes) => callCommand('setCredit', userId, minutes),
    /** Stores `draft`, or the engine's draft of `transcript`, for minutes that the server has. */
    seedDraft: ({ minutesId, transcript, draft }) =>
      callCommand('seedDraft', { minutesId, transcript, draft }),
    /** Runs SQL with $1 parameters, and returns the rows. */
    runQuery: (text, values = []) => callCommand('runQuery', text, values),

    /** `name` is "api" or "worker", with a suffix for more of them. An API keeps its address. */
    startProcess: (name, extraSettings = {}) => callCommand('startProcess', name, extraSettings),
    /** Returns the exit code. */
    stopProcess: (name, signal = 'SIGTERM') => callCommand('stopProcess', name, signal),
    readLog: () => callCommand('readLog'),
  };
}
