import { buildCalendarEvent } from '@chalkline/domain/calendarEvent';
import { AppError } from '@chalkline/domain/errors';
import { deriveId } from '@chalkline/domain/ids';
import { MAX_PDF_BYTES } from '@chalkline/domain/limits';
import { formatSubject } from '@chalkline/domain/pdf/titles';
import { computeContentSha256 } from '@chalkline/domain/snapshots';
import { assertFreeSpace } from '../core/assertions.js';
import { enqueueFileUpload, getFilePath } from '../db/files.js';
import { createRecord, getRecord, listRecords } from '../db/records.js';

async function storePdf({ device, mediaDirectory }, transaction, { pdfKey, bytes }) {
  if (bytes.length > MAX_PDF_BYTES) {
    throw new AppError('PAYLOAD_TOO_LARGE', `PDF size (${bytes.length}) exceeds ${MAX_PDF_BYTES}`);
  }
  await assertFreeSpace(device.files, bytes.length);
  await device.files.writeBytes(getFilePath(mediaDirectory, pdfKey), bytes);
  await enqueueFileUpload(transaction, { key: pdfKey, kind: 'pdf' });
}

/**
 * Stores the bytes and the snapshot of `rendered` as a version of `kind`, and returns its record.
 * The id is derived from the arguments, so a repeated call creates no second version.
 */
export async function createVersion(context, request) {
  const {
    rendered,
    kind,
    sentTo = [],
    message = null,
    sentAt = new Date().toISOString(),
  } = request;
  const { snapshot, pdfKey, bytes, fileName } = rendered;
  const id = deriveId(pdfKey, snapshot.minutesId, kind, sentTo, message);
  const mailFields = kind === 'sent' && {
    sentTo,
    message,
    subject: formatSubject(snapshot),
    calendarEvent: buildCalendarEvent(snapshot, sentAt),
  };
  const fields = {
    minutesId: snapshot.minutesId,
    kind,
    revision: snapshot.issue.revision,
    contentSha256: computeContentSha256(snapshot),
    pdfKey,
    pdfSha256: await context.device.hashing.computeSha256(bytes),
    fileName,
    sentAt,
    snapshot,
    ...mailFields,
  };
  return context.database.runTransaction(async (transaction) => {
    const versionsOfPdf = await listRecords(transaction, 'sentVersion', { pdfKey });
    if (versionsOfPdf.length === 0) await storePdf(context, transaction, rendered);
    await createRecord(transaction, 'sentVersion', { id, ...fields });
    return getRecord(transaction, 'sentVersion', id);
  });
}
