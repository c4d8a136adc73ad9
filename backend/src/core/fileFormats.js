import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { AppError } from '@chalkline/domain/errors';
import { MAX_PDF_BYTES, MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS } from '@chalkline/domain/limits';
import sharp from 'sharp';

const PDF_SIGNATURE = '%PDF-';
// SVG is excluded, since it can hold scripts and refer to other files.
const PICTURE_LOADERS = ['Jpeg', 'Uhdr', 'Png', 'Webp', 'Heif', 'Nsgif', 'Tiff'];

sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: PICTURE_LOADERS.map((loader) => `VipsForeignLoad${loader}`) });

/** Reads only the header, so that a decompression bomb costs nothing. */
async function detectPictureType(filePath) {
  const { mediaType, width, height } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new AppError('IMAGE_UNREADABLE', 'the body is not in a supported picture format');
    });
  if (width * height > MAX_PICTURE_PIXELS) {
    throw new AppError(
      'IMAGE_TOO_LARGE',
      `width (${width}) * height (${height}) exceeds MAX_PICTURE_PIXELS (${MAX_PICTURE_PIXELS})`,
    );
  }
  return mediaType;
}

async function detectPdfType(filePath) {
  const signature = await text(createReadStream(filePath, { end: PDF_SIGNATURE.length - 1 }));
  if (signature !== PDF_SIGNATURE)
    throw new AppError('VALIDATION_FAILED', `body does not start with ${PDF_SIGNATURE}`);
  return 'application/pdf';
}

// `detectContentType(filePath)` reads the content, and throws for a file of another format.
export const PICTURE_FORMAT = { maxBytes: MAX_PICTURE_BYTES, detectContentType: detectPictureType };
export const PDF_FORMAT = { maxBytes: MAX_PDF_BYTES, detectContentType: detectPdfType };
