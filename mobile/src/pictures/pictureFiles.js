import { AppError } from '@chalkline/domain/errors';
import { MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS } from '@chalkline/domain/limits';
import { imageSize } from 'image-size';
import { getFilePath } from '../db/files.js';
import { flattenOnWhite, hasTransparency } from './transparency.js';

export const DISPLAY_OPTIONS = { maxEdgePixels: 2048, quality: 0.8 };
// Formats as image-size names them. Cameras write the opaque ones, and the server keeps all of these.
const OPAQUE_FORMATS = ['jpg', 'heic', 'heix'];
const UPLOADABLE_FORMATS = [...OPAQUE_FORMATS, 'mif1', 'avif', 'png', 'webp', 'gif', 'tiff'];

function readHeader(bytes) {
  try {
    return imageSize(bytes);
  } catch {
    // The system's decoder knows more formats, so the file is not rejected here.
    return { type: null, width: 0, height: 0 };
  }
}

/** Returns the format by content. Limits are checked here, since decoding could exhaust memory. */
async function inspectPicture({ files }, path) {
  const sizeBytes = await files.getSize(path);
  if (sizeBytes > MAX_PICTURE_BYTES) {
    throw new AppError('IMAGE_TOO_LARGE', `sizeBytes (${sizeBytes}) exceeds ${MAX_PICTURE_BYTES}`);
  }
  const { type, width, height } = readHeader(await files.readBytes(path));
  if (width * height > MAX_PICTURE_PIXELS) {
    throw new AppError(
      'IMAGE_TOO_LARGE',
      `${width} x ${height} exceeds ${MAX_PICTURE_PIXELS} pixels`,
    );
  }
  return type;
}

/** Returns `{ uri, width, height }` of a JPEG in the cache, made from the bytes of a BMP file. */
export async function convertBitmapToJpeg({ device, mediaDirectory }, bitmap, jpegOptions) {
  const path = `${mediaDirectory}/temporary/${device.random.createUuid()}.bmp`;
  try {
    await device.files.writeBytes(path, bitmap);
    return await device.pictures.createJpeg(await device.files.getUri(path), jpegOptions);
  } finally {
    await device.files.removeFile(path);
  }
}

/** Returns `{ uri, width, height, sourceFormat }` of an upright JPEG of `path`, on white. */
export async function createOpaqueJpeg(context, path, jpegOptions) {
  const { files, pictures } = context.device;
  const sourceFormat = await inspectPicture(context.device, path);
  const uri = await files.getUri(path);
  try {
    if (!OPAQUE_FORMATS.includes(sourceFormat)) {
      const thumbnail = await pictures.readPixels(uri, { maxEdgePixels: 256 });
      if (hasTransparency(thumbnail)) {
        const bitmap = await flattenOnWhite(await pictures.readPixels(uri, DISPLAY_OPTIONS));
        return { ...(await convertBitmapToJpeg(context, bitmap, jpegOptions)), sourceFormat };
      }
    }
    return { ...(await pictures.createJpeg(uri, jpegOptions)), sourceFormat };
  } catch (error) {
    throw new AppError('IMAGE_UNREADABLE', `path (${path}) cannot be decoded: ${error.message}`);
  }
}

/**
 * Returns `writeFiles(importFile)`, where `importFile(uri)` copies a file out of the cache and
 * returns its `{ key, path }`. On a failure the imported files are removed.
 */
export async function withImportedFiles({ device, mediaDirectory }, writeFiles) {
  const paths = [];
  async function importFile(uri) {
    const key = device.random.createUuid();
    const path = getFilePath(mediaDirectory, key);
    paths.push(path);
    await device.files.importFile(uri, path);
    return { key, path };
  }

  try {
    return await writeFiles(importFile);
  } catch (error) {
    // Native errors do not tell a full disk from another cause.
    const freeBytes = await device.files.getFreeBytes();
    await Promise.all(paths.map((path) => device.files.removeFile(path)));
    if (freeBytes >= MAX_PICTURE_BYTES) throw error;
    throw new AppError('DEVICE_STORAGE_FULL', `freeBytes is ${freeBytes}: ${error.message}`);
  }
}

/** Copies the picked file at `uri`, adds its JPEG for display, and returns an attachment's fields. */
export function importPicture(context, uri) {
  return withImportedFiles(context, async (importFile) => {
    const original = await importFile(uri);
    const jpeg = await createOpaqueJpeg(context, original.path, DISPLAY_OPTIONS);
    const { key: displayKey } = await importFile(jpeg.uri);
    const isOriginalKept = UPLOADABLE_FORMATS.includes(jpeg.sourceFormat);
    if (!isOriginalKept) await context.device.files.removeFile(original.path);
    const storageKey = isOriginalKept ? original.key : displayKey;
    return { storageKey, displayKey, width: jpeg.width, height: jpeg.height };
  });
}
