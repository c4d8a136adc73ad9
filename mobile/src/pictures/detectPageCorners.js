import { FULL_FRAME_CORNERS, isConvex } from '@chalkline/domain/pageCorners';

const MIN_PAGE_COVERAGE = 0.1;
const THRESHOLD_ITERATION_COUNT = 4;

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Returns the value halfway between the means of the darker and the lighter `values`. */
function findThreshold(values) {
  let threshold = getMean(values);
  for (let iteration = 0; iteration < THRESHOLD_ITERATION_COUNT; iteration += 1) {
    const darkMean = getMean(values.filter((value) => value <= threshold));
    const lightMean = getMean(values.filter((value) => value >= threshold));
    threshold = (darkMean + lightMean) / 2;
  }
  return threshold;
}

/** Returns the indexes of the pixels in `mask` that connect to `startIndex`, and clears them. */
function extractRegion(mask, width, startIndex) {
  const region = [];
  function addPixel(index) {
    if (!mask[index]) return;
    mask[index] = 0;
    region.push(index);
  }
  addPixel(startIndex);
  for (const index of region) {
    if (index % width > 0) addPixel(index - 1);
    if (index % width < width - 1) addPixel(index + 1);
    addPixel(index - width);
    addPixel(index + width);
  }
  return region;
}

function findLargestRegion(mask, width) {
  let largestRegion = [];
  for (let index = mask.indexOf(1); index !== -1; index = mask.indexOf(1, index)) {
    const region = extractRegion(mask, width, index);
    if (region.length > largestRegion.length) largestRegion = region;
  }
  return largestRegion;
}

/**
 * Returns the corners of the largest light area in a thumbnail's pixels, as fractions, or the
 * picture's own corners where no page stands out.
 */
export function detectPageCorners({ width, height, data }) {
  // The weakest channel tells white paper from light wood as well as from a dark table.
  const whiteness = new Uint8Array(width * height).map((unused, index) =>
    Math.min(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]),
  );
  const threshold = findThreshold(whiteness);
  const region = findLargestRegion(
    whiteness.map((value) => Number(value > threshold)),
    width,
  );
  if (region.length < MIN_PAGE_COVERAGE * width * height) return FULL_FRAME_CORNERS;

  const points = region.map((index) => ({
    x: ((index % width) + 0.5) / width,
    y: (Math.floor(index / width) + 0.5) / height,
  }));
  const corners = FULL_FRAME_CORNERS.map((frameCorner) => {
    const getDistance = ({ x, y }) => Math.abs(x - frameCorner.x) + Math.abs(y - frameCorner.y);
    return points.reduce((nearest, point) =>
      getDistance(point) < getDistance(nearest) ? point : nearest,
    );
  });
  return isConvex(corners) ? corners : FULL_FRAME_CORNERS;
}
