import UPNG from '@pdf-lib/upng';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const STRIP_PIXEL_COUNT = 50_000;

/**
 * Renders `source` (a URI or a native image) after `addTransforms(context)`, and returns
 * `readImage(image)`. The bitmap is released at once, because it is too large to wait for collection.
 */
async function withNativeImage(source, addTransforms, readImage) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    addTransforms?.(context);
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function decodeNativeImage(image) {
  const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  const png = UPNG.decode(await file.bytes());
  file.delete();
  return new Uint8Array(UPNG.toRGBA8(png)[0]);
}

/**
 * Cuts `region` (`{ originX, originY, width, height }`) out of the upright picture at `uri`, shrinks
 * it to `maxEdgePixels`, rotates it, and returns `readImage(image)`.
 */
export function withTransformedImage(uri, { region, maxEdgePixels, rotationDegrees }, readImage) {
  return withNativeImage(uri, null, (original) => {
    const { width, height } = region ?? original;
    const scale = maxEdgePixels / Math.max(width, height);
    const scaleLength = (length) => Math.max(1, Math.round(length * scale));
    function addTransforms(context) {
      if (region) context.crop(region);
      if (scale < 1) context.resize({ width: scaleLength(width), height: scaleLength(height) });
      if (rotationDegrees) context.rotate(rotationDegrees);
    }
    return withNativeImage(original, addTransforms, readImage);
  });
}

/**
 * The native module hands out only encoded files, so their pixels are decoded in JavaScript.
 * Between two strips the screen can respond.
 */
export async function decodeInStrips(image) {
  const { width, height } = image;
  const data = new Uint8Array(width * height * 4);
  const stripHeight = Math.ceil(STRIP_PIXEL_COUNT / width);
  for (let originY = 0; originY < height; originY += stripHeight) {
    const strip = { originX: 0, originY, width, height: Math.min(stripHeight, height - originY) };
    const bytes = await withNativeImage(image, (context) => context.crop(strip), decodeNativeImage);
    data.set(bytes, originY * width * 4);
  }
  return { width, height, data };
}
