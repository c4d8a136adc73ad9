import { sentVersion } from '@chalkline/domain/entities/sentVersion';
import { AppError } from '@chalkline/domain/errors';
import { findRecord, updateRecord } from '../repositories/records.js';
import { getLatestSentRevision } from '../repositories/sentVersions.js';
import { authorizeFileKey, authorizeReferences, withAccountLock } from './access.js';
import { createDeliveries } from './deliveries.js';
import { createRecord } from './records.js';

async function assertPdfUploaded(account, { pdfKey, pdfSha256 }) {
  const file = await authorizeFileKey(account, pdfKey);
  if (!file) throw new AppError('UPLOAD_INCOMPLETE', `pdfKey (${pdfKey}) is not uploaded`);
  if (file.contentType !== 'application/pdf') {
    throw new AppError('VALIDATION_FAILED', `pdfKey (${pdfKey}) holds ${file.contentType}`);
  }
  if (file.sha256 !== pdfSha256.toLowerCase()) {
    throw new AppError('CHECKSUM_MISMATCH', `pdfSha256 differs from the file's (${file.sha256})`);
  }
}

/** Stores an immutable version, and mails it if its kind is "sent". A repeat has no effect. */
export function createSentVersion(context, unlockedAccount, minutesId, { id, fields }) {
  return withAccountLock(unlockedAccount, async (account) => {
    await authorizeReferences(account, sentVersion, { minutesId });
    await authorizeReferences(account, sentVersion, fields);
    if (fields.minutesId !== minutesId) {
      const message = `fields.minutesId (${fields.minutesId}) differs from the path's (${minutesId})`;
      throw new AppError('VALIDATION_FAILED', message);
    }
    if (await findRecord(account, 'sentVersion', id)) return;

    await assertPdfUploaded(account, fields);
    await createRecord(account, sentVersion, id, {
      ...fields,
      receivedAt: new Date().toISOString(),
    });
    const revision = await getLatestSentRevision(account.database, minutesId);
    await updateRecord(account, 'minutes', minutesId, { revision });
    if (fields.kind === 'sent') await createDeliveries(context, account, id, fields.sentTo);
  });
}
