import sharp from 'sharp';

const NAMED_COLORS = {
  red: [255, 0, 0],
  green: [0, 160, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** The colours of `createQuadrantPicture`, in reading order. */
export const QUADRANT_COLORS = ['red', 'green', 'blue', 'yellow'];

/** The corners of the page in `createPagePhoto`, as fractions. */
export const PAGE_CORNERS = [
  { x: 0.25, y: 0.15 },
  { x: 0.8, y: 0.2 },
  { x: 0.9, y: 0.9 },
  { x: 0.1, y: 0.85 },
];

function drawPicture({ width, height }, shapes) {
  const size = `width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`));
}

/** Returns a sharp pipeline of a picture that looks different in each of the eight orientations. */
export function createQuadrantPicture({
  width = 300,
  height = 200,
  colors = QUADRANT_COLORS,
} = {}) {
  const rectangles = colors.map((color, index) => {
    const position = `x="${(index % 2) * 50}" y="${Math.floor(index / 2) * 50}"`;
    return `<rect ${position} width="50" height="50" fill="${color}"/>`;
  });
  return drawPicture({ width, height }, rectangles.join(''));
}

/**
 * Returns a sharp pipeline of a tilted page on a table, in warm light that fades to the right.
 * A blue dot lies where the page's diagonals cross, which is its centre in any perspective.
 */
export function createPagePhoto(size = { width: 600, height: 800 }) {
  const points = PAGE_CORNERS.map(({ x, y }) => `${x * 100},${y * 100}`).join(' ');
  return drawPicture(
    size,
    `<linearGradient id="light"><stop stop-color="#E6DAC0"/><stop offset="1" stop-color="#968E7D"/></linearGradient>
     <rect width="100" height="100" fill="#40301E"/>
     <polygon points="${points}" fill="url(#light)"/>
     <circle cx="51.9" cy="46.1" r="2" fill="#1020A0"/>`,
  );
}

/** Returns the `{ width, height, data }` with RGBA bytes that `device.pictures.readPixels` would. */
export async function readPixels(pipeline) {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Returns `[red, green, blue]` at the fractions `x` and `y`. */
export function getColor({ width, height, data }, x, y) {
  const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...data.subarray(offset, offset + 3)];
}

export function getColorName(pixels, x, y) {
  const color = getColor(pixels, x, y);
  const getDistance = (name) =>
    Math.hypot(...color.map((value, channel) => value - NAMED_COLORS[name][channel]));
  return Object.keys(NAMED_COLORS).sort(
    (first, second) => getDistance(first) - getDistance(second),
  )[0];
}

export function getQuadrantColors(pixels) {
  return [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => getColorName(pixels, x, y)));
}
