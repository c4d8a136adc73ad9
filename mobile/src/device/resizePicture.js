import { withTransformedImage } from './nativeImages.js';

/**
 * Writes an upright copy without metadata to the cache, and returns its `{ uri, width, height }`.
 * `format` is "jpeg" or "png". `transforms` are those of `withTransformedImage`.
 */
export function resizePicture(uri, { format, quality, ...transforms }) {
  return withTransformedImage(uri, transforms, (image) =>
    image.saveAsync({ format, compress: quality }),
  );
}
