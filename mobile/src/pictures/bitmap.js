import { yieldToEventLoop } from '../core/eventLoop.js';

const HEADER_BYTES = 54;
const TIME_SLICE_MS = 40;

function writeHeader(buffer, { width, height }) {
  const view = new DataView(buffer);
  view.setUint16(0, 0x424d); // "BM"
  view.setUint32(2, buffer.byteLength, true);
  view.setUint32(10, HEADER_BYTES, true);
  view.setUint32(14, 40, true); // The size of BITMAPINFOHEADER
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  view.setUint16(26, 1, true); // Planes
  view.setUint16(28, 24, true); // Bits per pixel
}

/**
 * Returns the bytes of a BMP file, which costs nothing to encode and which both systems can turn
 * into a JPEG. `renderRow(y, row)` fills `row` with the blue, green and red byte of each pixel.
 */
export async function renderBitmap({ width, height }, renderRow) {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const buffer = new ArrayBuffer(HEADER_BYTES + rowBytes * height);
  writeHeader(buffer, { width, height });

  let sliceStartMs = Date.now();
  for (let y = 0; y < height; y += 1) {
    // BMP stores the bottom row first.
    const offset = HEADER_BYTES + (height - 1 - y) * rowBytes;
    renderRow(y, new Uint8ClampedArray(buffer, offset, width * 3));
    if (Date.now() - sliceStartMs > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
  return new Uint8Array(buffer);
}
