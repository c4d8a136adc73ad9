import { fileURLToPath, pathToFileURL } from 'node:url';
import { createCachePath } from './cacheFiles.js';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

async function renderImage(uri, size) {
  // Loaded on demand, because most tests handle no picture.
  const sharp = require('sharp');
  const { data, info } = await sharp(fileURLToPath(uri))
    .autoOrient()
    .resize(size)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;

  async function saveAsync({ format, compress = 1 }) {
    const outputPath = createCachePath(`.${format}`);
    await sharp(data, { raw: { width, height, channels } })
      .toFormat(format, { quality: Math.round(compress * 100) })
      .toFile(outputPath);
    return { uri: pathToFileURL(outputPath).href, width, height };
  }

  return { width, height, saveAsync, release() {} };
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = null;
    return {
      resize(nextSize) {
        size = nextSize;
        return this;
      },
      renderAsync: () => renderImage(uri, size),
      release() {},
    };
  },
};
