import { ImageManipulator } from 'expo-image-manipulator';

/**
 * Writes an upright copy without metadata to the cache, and returns its `{ uri, width, height }`.
 * `format` is "jpeg" or "png".
 */
export async function resizePicture(uri, { maxEdgePixels, quality, format }) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const result = await resized.saveAsync({ format, compress: quality });
  // Native bitmaps are large, and the garbage collector does not see their size.
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return result;
}
