import { splitIntoChunks } from '@chalkline/domain/collections';
import { createDataUri } from '@chalkline/domain/pdf/document';
import { clampNumber } from '../core/clampNumber.js';

export const LOGO_OPTIONS = { maxEdgePixels: 800, quality: 1, format: 'png' };
const SCAN_OPTIONS = { maxEdgePixels: 2000, quality: 0.6, format: 'jpeg' };
const PHOTO_QUALITY = 0.6;
const MAX_PHOTO_EDGE_PIXELS = 1600;
const MIN_PHOTO_EDGE_PIXELS = 600;
// Photos share this area, so that a PDF with many of them can still be mailed.
const PHOTO_BUDGET_PIXELS = 40 * 1000 * 1000;
// Limits the decoded bitmaps in memory.
const BATCH_SIZE = 4;

function getPhotoOptions(photoCount) {
  const edgePixels = Math.round(Math.sqrt(PHOTO_BUDGET_PIXELS / photoCount));
  const maxEdgePixels = clampNumber(edgePixels, MIN_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS);
  return { maxEdgePixels, quality: PHOTO_QUALITY, format: 'jpeg' };
}

async function findLocalPath({ sync }, key) {
  try {
    return await sync.ensureLocalFile(key);
  } catch (error) {
    if (error.name !== 'AppError') throw error;
    return null;
  }
}

/** Returns null for a picture that is not on the device and cannot be downloaded now. */
async function loadPicture(context, key, options) {
  const { files, printer } = context.device;
  const path = await findLocalPath(context, key);
  if (!path) return null;
  const { bytes, width, height } = await printer.encodePicture(await files.getUri(path), options);
  // iOS prints no file URI.
  return { dataUri: createDataUri(`image/${options.format}`, bytes), width, height };
}

export async function loadLogo(context, { logoKey }) {
  return logoKey ? loadPicture(context, logoKey, LOGO_OPTIONS) : null;
}

/** Maps the `displayKey` of each of `attachments` to its picture, or to null if it is missing. */
export async function loadPictures(context, attachments) {
  const options = { photo: getPhotoOptions(attachments.length), scan: SCAN_OPTIONS };
  const pictures = {};
  for (const batch of splitIntoChunks(attachments, BATCH_SIZE)) {
    await Promise.all(
      batch.map(async ({ displayKey, kind }) => {
        pictures[displayKey] = await loadPicture(context, displayKey, options[kind]);
      }),
    );
  }
  return pictures;
}

export function countMissingPictures(pictures) {
  return Object.values(pictures).filter((picture) => !picture).length;
}
