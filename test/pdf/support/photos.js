import sharp from 'sharp';

const GPS_TAGS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 33/1 0/1' } };

/** Returns a plain JPEG that records where it was taken. */
export function createPlainPhoto({ width = 400, height = 300, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .withExif(GPS_TAGS)
    .jpeg()
    .toBuffer();
}

/** Returns a 12-megapixel JPEG whose detail, like that of gravel, survives downscaling. */
export async function createDetailedPhoto() {
  const raw = { width: 1000, height: 750, channels: 3 };
  const noise = { type: 'gaussian', mean: 128, sigma: 25 };
  const pixels = await sharp({ create: { ...raw, noise } })
    .raw()
    .toBuffer();
  return sharp(pixels, { raw }).resize(4000, 3000).jpeg({ quality: 90 }).toBuffer();
}
