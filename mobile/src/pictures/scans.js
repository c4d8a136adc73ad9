import { enqueueFileUpload } from '../db/files.js';
import { updateRecord } from '../db/records.js';
import { detectPageCorners } from './detectPageCorners.js';
import { estimateAspectRatio } from './perspective.js';
import {
  convertBitmapToJpeg,
  createOpaqueJpeg,
  DISPLAY_OPTIONS,
  withImportedFiles,
} from './pictureFiles.js';
import { renderPage } from './renderPage.js';

const SOURCE_OPTIONS = { maxEdgePixels: 3200, quality: 0.92 };
const THUMBNAIL_OPTIONS = { maxEdgePixels: 200 };
// An A4 page at 150 dpi.
const PAGE_OPTIONS = { maxEdgePixels: 1754, quality: 0.85 };

/** Returns the JPEG `{ uri, width, height }` to crop, with the `corners` of the page found in it. */
export async function prepareScan(context, { storageKey, rotationDegrees }) {
  const path = await context.sync.ensureLocalFile(storageKey);
  const { uri, width, height } = await createOpaqueJpeg(context, path, {
    ...SOURCE_OPTIONS,
    rotationDegrees,
  });
  const thumbnail = await context.device.pictures.readPixels(uri, THUMBNAIL_OPTIONS);
  return { uri, width, height, corners: detectPageCorners(thumbnail) };
}

function getBoundingBox(points) {
  const originX = Math.floor(Math.min(...points.map(({ x }) => x)));
  const originY = Math.floor(Math.min(...points.map(({ y }) => y)));
  const width = Math.ceil(Math.max(...points.map(({ x }) => x))) - originX;
  const height = Math.ceil(Math.max(...points.map(({ y }) => y))) - originY;
  return { originX, originY, width, height };
}

async function createPageJpeg(context, source, corners) {
  const { pictures } = context.device;
  const points = corners.map(({ x, y }) => ({ x: x * source.width, y: y * source.height }));
  const region = getBoundingBox(points);
  // The system crops and shrinks first, so that JavaScript handles no more pixels than the page has.
  const { uri } = await pictures.createJpeg(source.uri, { ...PAGE_OPTIONS, quality: 1, region });
  const pixels = await pictures.readPixels(uri, PAGE_OPTIONS);

  const aspectRatio = estimateAspectRatio(points, source);
  const longerEdge = Math.max(pixels.width, pixels.height);
  const pageSize = {
    width: Math.ceil(longerEdge * Math.min(1, aspectRatio)),
    height: Math.ceil(longerEdge * Math.min(1, 1 / aspectRatio)),
  };
  const regionCorners = points.map(({ x, y }) => ({
    x: (x - region.originX) / region.width,
    y: (y - region.originY) / region.height,
  }));
  const bitmap = await renderPage(pixels, regionCorners, pageSize);
  return convertBitmapToJpeg(context, bitmap, PAGE_OPTIONS);
}

/** Annotations are cleared, because their coordinates refer to the replaced picture. */
function replaceDisplayPicture(context, { attachmentId, kind }, createJpeg) {
  return withImportedFiles(context, async (importFile) => {
    const { uri, width, height } = await createJpeg();
    const { key } = await importFile(uri);
    await context.database.runTransaction(async (transaction) => {
      const fields = { kind, displayKey: key, width, height, annotations: [] };
      await updateRecord(transaction, 'attachment', attachmentId, fields);
      await enqueueFileUpload(transaction, { key, kind: 'picture' });
    });
  });
}

/** Shows the page inside `corners` of the prepared `source` in place of the photo. */
export function saveScan(context, { attachmentId, source, corners }) {
  return replaceDisplayPicture(context, { attachmentId, kind: 'scan' }, () =>
    createPageJpeg(context, source, corners),
  );
}

export function restorePhoto(context, { attachmentId, storageKey }) {
  return replaceDisplayPicture(context, { attachmentId, kind: 'photo' }, async () =>
    createOpaqueJpeg(context, await context.sync.ensureLocalFile(storageKey), DISPLAY_OPTIONS),
  );
}
