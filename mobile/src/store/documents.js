import { renderLetterhead } from '@chalkline/domain/pdf/blocks';
import { renderMinutes } from '@chalkline/domain/pdf/minutes';
import { printDocument } from '@chalkline/domain/pdf/printDocument';
import { formatDocumentTitle, formatFileName } from '@chalkline/domain/pdf/titles';
import { loadDesign } from '../db/snapshot.js';
import { countMissingPictures, loadLogo, loadPictures } from './documentPictures.js';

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
    missingPictureCount: countMissingPictures(pictures),
  };
}
