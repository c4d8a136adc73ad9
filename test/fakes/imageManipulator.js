import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { createCachePath } from './cacheFiles.js';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

// Loaded on demand, because most tests handle no picture.
const loadCodecs = () => require('./imageCodecs.js');

class ImageRef {
  constructor(bitmap) {
    this.bitmap = bitmap;
    this.width = bitmap.info.width;
    this.height = bitmap.info.height;
  }

  async saveAsync({ format, compress = 1 }) {
    const outputPath = createCachePath('ImageManipulator', `.${format}`);
    const pipeline = loadCodecs().openBitmap(this.bitmap);
    if (format === SaveFormat.JPEG) {
      // Bitmap.compress drops the alpha of premultiplied pixels, where UIKit draws them on white.
      pipeline.flatten({ background: Platform.OS === 'android' ? 'black' : 'white' });
      pipeline.jpeg({ quality: Math.round(compress * 100) });
    }
    await pipeline.toFile(outputPath);
    return { uri: pathToFileURL(outputPath).href, width: this.width, height: this.height };
  }

  release() {
    this.bitmap = null;
  }
}

class ManipulatorContext {
  constructor(source) {
    this.source = source;
    this.transforms = [];
  }

  addTransform(transform) {
    this.transforms.push(transform);
    return this;
  }

  resize(size) {
    return this.addTransform((pipeline) => pipeline.resize({ ...size, fit: 'fill' }));
  }

  crop({ originX: left, originY: top, width, height }) {
    return this.addTransform((pipeline) => pipeline.extract({ left, top, width, height }));
  }

  rotate(degrees) {
    return this.addTransform((pipeline) => pipeline.rotate(degrees));
  }

  async renderAsync() {
    const { decodeImage, openBitmap, readBitmap } = loadCodecs();
    let bitmap =
      this.source instanceof ImageRef
        ? this.source.bitmap
        : await decodeImage(readFileSync(fileURLToPath(this.source)));
    for (const transform of this.transforms) {
      bitmap = await readBitmap(transform(openBitmap(bitmap)));
    }
    return new ImageRef(bitmap);
  }

  release() {
    this.source = null;
  }
}

export const ImageManipulator = { manipulate: (source) => new ManipulatorContext(source) };
