import { renderBitmap } from './bitmap.js';

export function hasTransparency({ data }) {
  for (let offset = 3; offset < data.length; offset += 4) {
    if (data[offset] < 255) return true;
  }
  return false;
}

/** Returns a BMP file of the RGBA pixels on a white background. */
export function flattenOnWhite({ width, height, data }) {
  return renderBitmap({ width, height }, (y, row) => {
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * 4;
      const opacity = data[offset + 3] / 255;
      const background = 255 * (1 - opacity);
      row[x * 3] = data[offset + 2] * opacity + background;
      row[x * 3 + 1] = data[offset + 1] * opacity + background;
      row[x * 3 + 2] = data[offset] * opacity + background;
    }
  });
}
