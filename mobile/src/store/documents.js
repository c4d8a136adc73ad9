import { buildCalendarEvent } from '@chalkline/domain/calendarEvent';
import { AppError } from '@chalkline/domain/errors';
import { deriveId } from '@chalkline/domain/ids';
import { MAX_PDF_BYTES } from '@chalkline/domain/limits';
import { renderLetterhead } from '@chalkline/domain/pdf/blocks';
import { renderMinutes } from '@chalkline/domain/pdf/minutes';
import { printDocument } from '@chalkline/domain/pdf/printDocument';
import { formatDocumentTitle, formatFileName, formatSubject } from '@chalkline/domain/pdf/titles';
import { computeContentSha256 } from '@chalkline/domain/snapshots';
import { enqueueFileUpload, getFilePath } from '../db/files.js';
import { createRecord, getRecord, listRecords } from '../db/records.js';
import { buildSnapshot, loadDesign } from '../db/snapshot.js';
import { loadLogo, loadPictures } from './documentPictures.js';

async function printWithLetterhead(context, { bodyHtml, ...document }) {
  const logo = await loadLogo(context, document.design);
  const pdf = await printDocument(context.device.printer, {
    ...document,
    bodyHtml: [renderLetterhead(document.design.companyName, logo), bodyHtml],
  });
  return { ...pdf, isLogoMissing: Boolean(document.design.logoKey) && !logo };
}

/**
 * Returns the bytes of a PDF that has the company's letterhead, then `bodyHtml`, and `title` in
 * each footer. `design` defaults to the company's current one.
 */
export async function renderDocument(context, document) {
  const design = document.design ?? (await loadDesign(context.database));
  return (await printWithLetterhead(context, { ...document, design })).bytes;
}

/** Returns the PDF of `snapshot` as the `rendered` object that `createVersion` takes. */
export async function renderSnapshotPdf(context, snapshot) {
  const pictures = await loadPictures(context, snapshot.attachments);
  const pdf = await printWithLetterhead(context, {
    bodyHtml: renderMinutes(snapshot, pictures),
    title: formatDocumentTitle(snapshot),
    language: snapshot.language,
    design: snapshot.design,
  });
  return {
    ...pdf,
    snapshot,
    pdfKey: context.device.random.createUuid(),
    fileName: formatFileName(snapshot),
    missingPictureCount: Object.values(pictures).filter((picture) => !picture).length,
  };
}

export async function renderMinutesPdf(context, minutesId) {
  const snapshot = await buildSnapshot(context.database, minutesId);
  if (!snapshot) throw new AppError('NOT_FOUND', `minutesId (${minutesId}) does not exist`);
  return renderSnapshotPdf(context, snapshot);
}

async function storePdf({ device, mediaDirectory }, transaction, { pdfKey, bytes }) {
  if (bytes.length > MAX_PDF_BYTES) {
    throw new AppError('PAYLOAD_TOO_LARGE', `PDF size (${bytes.length}) exceeds ${MAX_PDF_BYTES}`);
  }
  const freeBytes = await device.files.getFreeBytes();
  if (bytes.length > freeBytes) {
    const message = `PDF size (${bytes.length}) exceeds freeBytes (${freeBytes})`;
    throw new AppError('DEVICE_STORAGE_FULL', message);
  }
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
  return context.database.write(async (transaction) => {
    const versionsOfPdf = await listRecords(transaction, 'sentVersion', { pdfKey });
    if (versionsOfPdf.length === 0) await storePdf(context, transaction, rendered);
    await createRecord(transaction, 'sentVersion', { id, ...fields });
    return getRecord(transaction, 'sentVersion', id);
  });
}
