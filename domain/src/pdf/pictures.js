import { buildAnnotationPaths } from '../annotations.js';
import { splitIntoChunks } from '../collections.js';
import { joinParts } from '../text.js';
import { renderRow } from './blocks.js';
import { html } from './html.js';
import { CONTENT_WIDTH, LABEL_COLUMN_WIDTH } from './layout.js';

// Lengths are in points.
const ROW_WIDTH = CONTENT_WIDTH - LABEL_COLUMN_WIDTH;
const PHOTOS_PER_ROW = 2;
const PHOTO_GAP = 9;
const MAX_PHOTO_HEIGHT = 195;
const MIN_FRAME_RATIO = 0.6;
const MAX_FRAME_RATIO = 2;
const SCAN_PADDING = 24;
const CAPTION_LINE_HEIGHT = 15;
const CAPTION_CHARACTERS_PER_LINE = 60;

function renderAnnotations(attachment) {
  const paths = buildAnnotationPaths(attachment).map(
    ({ pathData, stroke, strokeWidth }) =>
      html`<path d="${pathData}" stroke="${stroke}" stroke-width="${strokeWidth}" />`,
  );
  const viewBox = `0 0 ${attachment.width} ${attachment.height}`;
  return html`<svg viewBox="${viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${paths}
  </svg>`;
}

function renderPicture(attachment, { maxWidth, maxHeight }, { pictures, labels }) {
  const picture = pictures[attachment.displayKey];
  if (!picture) return html`<small class="missing-picture">${labels.missingPicture}</small>`;
  const { dataUri, width, height } = picture;
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return html`<div class="picture" style="width: ${width * scale}pt; height: ${height * scale}pt">
    <img src="${dataUri}" alt="" /> ${renderAnnotations(attachment)}
  </div>`;
}

// The frame of a very narrow photo is wider than the photo, which leaves room for its caption.
function getFrameRatio({ width, height }) {
  return Math.min(Math.max(width / height, MIN_FRAME_RATIO), MAX_FRAME_RATIO);
}

function renderPhotoRow(photos, context) {
  const ratioSum = photos.reduce((sum, photo) => sum + getFrameRatio(photo), 0);
  const availableWidth = ROW_WIDTH - PHOTO_GAP * (photos.length - 1);
  const maxHeight = Math.floor(Math.min(MAX_PHOTO_HEIGHT, availableWidth / ratioSum));
  const figures = photos.map((photo) => {
    const maxWidth = maxHeight * getFrameRatio(photo);
    return html`<figure style="width: ${maxWidth}pt">
      ${renderPicture(photo, { maxWidth, maxHeight }, context)}
      <figcaption>
        <strong>${context.labels.formatPhotoNumber(photo.number)}</strong>
        ${joinParts(photo.itemNumber, photo.caption)}
      </figcaption>
    </figure>`;
  });
  return html`<div class="photos indented keep">${figures}</div>`;
}

/** Renders `photos` uncropped, in rows of equal height that no page break divides. */
export function renderPhotos(photos, context) {
  return splitIntoChunks(photos, PHOTOS_PER_ROW).map((row) => renderPhotoRow(row, context));
}

/** Renders each scan as an annex that fills a page. */
export function renderScans(scans, context) {
  return scans.map((scan, index) => {
    const lineCount = Math.max(1, Math.ceil(scan.caption.length / CAPTION_CHARACTERS_PER_LINE));
    const maxHeight = context.pageHeight - SCAN_PADDING - lineCount * CAPTION_LINE_HEIGHT;
    const label = html`<strong class="accent"
      >${context.labels.formatAnnexNumber(index + 1)}</strong
    >`;
    return html`<div class="scan new-page keep">
      ${renderRow(label, scan.caption)}
      ${renderPicture(scan, { maxWidth: CONTENT_WIDTH, maxHeight }, context)}
    </div>`;
  });
}
