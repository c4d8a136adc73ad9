import { execFileSync } from 'node:child_process';
import path from 'node:path';
import sharp from 'sharp';

// A bitmap is sharp's raw output: `{ data, info: { width, height, channels } }`.

export function openBitmap({ data, info: { width, height, channels } }) {
  return sharp(data, { raw: { width, height, channels } });
}

export const readBitmap = (pipeline) => pipeline.raw().toBuffer({ resolveWithObject: true });

/** Decodes an uncompressed 24-bit BMP file. */
function decodeBmp(bytes) {
  const [dataOffset, width, height] = [10, 18, 22].map((offset) => bytes.readInt32LE(offset));
  const rowBytes = (bytes.length - dataOffset) / height;
  const data = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y += 1) {
    const rowOffset = dataOffset + (height - 1 - y) * rowBytes;
    bytes.copy(data, y * width * 3, rowOffset, rowOffset + width * 3);
  }
  for (let offset = 0; offset < data.length; offset += 3) {
    const blue = data[offset];
    data[offset] = data[offset + 2];
    data[offset + 2] = blue;
  }
  return { data, info: { width, height, channels: 3 } };
}

function convertHeic(input) {
  const scriptPath = path.join(__dirname, 'heicProcess.js');
  return execFileSync(process.execPath, [scriptPath], { input, maxBuffer: Infinity });
}

/**
 * Like UIImage and Glide, it goes by content, applies the orientation and converts CMYK.
 * They also read HEIC and BMP, which sharp's prebuilt binary does not.
 */
export async function decodeImage(bytes) {
  if (bytes.toString('latin1', 0, 2) === 'BM') return decodeBmp(bytes);
  const isHeic = bytes.toString('latin1', 4, 11) === 'ftyphei';
  return readBitmap(sharp(isHeic ? convertHeic(bytes) : bytes).autoOrient());
}
