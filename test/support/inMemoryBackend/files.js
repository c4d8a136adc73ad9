import { hash } from 'node:crypto';
import { AppError } from '@chalkline/domain/errors';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { findRecord, requireRecord, saveRecord } from './accountData.js';
import { restoreWithContainers } from './records.js';

function assertMember({ user }) {
  if (user.isGuest) throw new AppError('MEMBER_REQUIRED', `user (${user.id}) is a guest`);
}

function storeFile({ files }, key, bytes) {
  if (!files.has(key)) files.set(key, bytes);
}

function createSentVersion(account, id, fields) {
  requireRecord(account, 'minutes', fields.minutesId);
  const pdf = account.files.get(fields.pdfKey);
  if (!pdf) throw new AppError('UPLOAD_INCOMPLETE', `pdfKey (${fields.pdfKey}) is not uploaded`);
  if (hash('sha256', pdf) !== fields.pdfSha256) {
    throw new AppError('CHECKSUM_MISMATCH', `pdfKey (${fields.pdfKey}) does not match pdfSha256`);
  }
  const receivedAt = new Date().toISOString();
  restoreWithContainers(
    account,
    'sentVersion',
    saveRecord(account, 'sentVersion', { id, ...fields, receivedAt }),
  );
  for (const recipient of fields.kind === 'sent' ? fields.sentTo : []) {
    saveRecord(account, 'delivery', { sentVersionId: id, recipient, state: 'accepted' });
  }
}

export function registerFileRoutes(app) {
  app.post('/attachments', async ({ account, query, body }) => storeFile(account, query.key, body));

  app.put('/pdfs/:key', async ({ account, params, body }) => {
    assertMember(account);
    storeFile(account, params.key, body);
  });

  app.get('/files/:key', ({ account: { files }, params: { key } }) => {
    if (!files.has(key)) throw new AppError('NOT_FOUND', `file (${key}) does not exist`);
    return files.get(key);
  });

  app.post('/minutes/:id/send', async ({ account, body }) => {
    assertMember(account);
    if (findRecord(account, 'sentVersion', body.id)) return;
    createSentVersion(account, body.id, RECORD_SCHEMAS.sentVersion.create.parse(body.fields));
  });
}
