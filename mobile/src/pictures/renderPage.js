import { renderBitmap } from './bitmap.js';
import { estimatePaperColors } from './paperColors.js';
import { createHomography } from './perspective.js';

// Fractions of the paper's brightness. Darker pixels become black, and lighter ones white.
const BLACK_POINT = 0.2;
const WHITE_POINT = 0.88;
const CONTRAST = 255 / (WHITE_POINT - BLACK_POINT);
// Light changes slowly, so a square of this many pixels shares its correction.
const BLOCK_SIZE = 8;

/** Returns the factors `[red, green, blue]` that whiten the paper, for each block of a row. */
function computeGains(getPaperColor, pageY, pageWidth) {
  return Array.from({ length: Math.ceil(pageWidth / BLOCK_SIZE) }, (unused, blockIndex) => {
    const paperColor = getPaperColor(((blockIndex + 0.5) * BLOCK_SIZE) / pageWidth, pageY);
    return paperColor.map((value) => CONTRAST / Math.max(value, 1));
  });
}

// Hermes interprets this loop millions of times, so it calls no function and allocates nothing.
function renderRow(row, { data, width }, { origin, horizontal, vertical }, pageY, gains) {
  const pageWidth = row.length / 3;
  const rowBytes = width * 4;
  const blackLevel = BLACK_POINT * CONTRAST;
  const stepX = horizontal.x / pageWidth;
  const stepY = horizontal.y / pageWidth;
  const stepDepth = horizontal.depth / pageWidth;
  let scaledX = origin.x + pageY * vertical.x + stepX / 2;
  let scaledY = origin.y + pageY * vertical.y + stepY / 2;
  let depth = origin.depth + pageY * vertical.depth + stepDepth / 2;

  for (let column = 0; column < pageWidth; column += 1) {
    const x = scaledX / depth;
    const y = scaledY / depth;
    const left = x | 0;
    const top = y | 0;
    const weightX = x - left;
    const weightY = y - top;
    const gain = gains[(column / BLOCK_SIZE) | 0];
    const pixelOffset = top * rowBytes + left * 4;
    const redOffset = column * 3 + 2;
    for (let channel = 0; channel < 3; channel += 1) {
      const upperOffset = pixelOffset + channel;
      const lowerOffset = upperOffset + rowBytes;
      const upperLeft = data[upperOffset];
      const lowerLeft = data[lowerOffset];
      const upper = upperLeft + (data[upperOffset + 4] - upperLeft) * weightX;
      const lower = lowerLeft + (data[lowerOffset + 4] - lowerLeft) * weightX;
      row[redOffset - channel] = (upper + (lower - upper) * weightY) * gain[channel] - blackLevel;
    }
    scaledX += stepX;
    scaledY += stepY;
    depth += stepDepth;
  }
}

/**
 * Returns a BMP file of `pageSize` that shows the page inside `corners` (fractions of `pixels`)
 * from the front, on evenly white paper.
 */
export function renderPage(pixels, corners, pageSize) {
  const homography = createHomography(
    corners.map(({ x, y }) => ({ x: x * (pixels.width - 1), y: y * (pixels.height - 1) })),
  );
  const getPaperColor = estimatePaperColors(pixels, homography);
  let gains;
  return renderBitmap(pageSize, (y, row) => {
    if (y % BLOCK_SIZE === 0) {
      gains = computeGains(getPaperColor, (y + BLOCK_SIZE / 2) / pageSize.height, pageSize.width);
    }
    renderRow(row, pixels, homography, (y + 0.5) / pageSize.height, gains);
  });
}
