// `corners` are the page's four `{ x, y }` points, clockwise from its top left.

// A phone's main camera (26 mm equivalent), as a multiple of the picture's longer edge.
const RELATIVE_FOCAL_LENGTH = 0.75;

/**
 * Returns the projection of the unit square onto `corners`, as three homogeneous vectors. The
 * page's point (u, v) lies at `origin + u * horizontal + v * vertical`, divided by its `depth`.
 */
export function createHomography([topLeft, topRight, bottomRight, bottomLeft]) {
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const determinant = rightEdge.x * bottomEdge.y - bottomEdge.x * rightEdge.y;
  const createAxis = (end, depth) => ({
    x: end.x * (1 + depth) - topLeft.x,
    y: end.y * (1 + depth) - topLeft.y,
    depth,
  });
  return {
    origin: { ...topLeft, depth: 1 },
    horizontal: createAxis(topRight, (skewX * bottomEdge.y - bottomEdge.x * skewY) / determinant),
    vertical: createAxis(bottomLeft, (rightEdge.x * skewY - skewX * rightEdge.y) / determinant),
  };
}

/** Returns the picture's point for the fractions `pageX` and `pageY` of the page. */
export function projectPoint({ origin, horizontal, vertical }, pageX, pageY) {
  const depth = origin.depth + pageX * horizontal.depth + pageY * vertical.depth;
  return {
    x: (origin.x + pageX * horizontal.x + pageY * vertical.x) / depth,
    y: (origin.y + pageX * horizontal.y + pageY * vertical.y) / depth,
  };
}

/** Returns the page's width over its height. Its edges alone would be foreshortened by a tilt. */
export function estimateAspectRatio(corners, { width, height }) {
  const focalLength = RELATIVE_FOCAL_LENGTH * Math.max(width, height);
  const measureAxis = ({ x, y, depth }) =>
    Math.hypot(x - (depth * width) / 2, y - (depth * height) / 2, depth * focalLength);
  const { horizontal, vertical } = createHomography(corners);
  return measureAxis(horizontal) / measureAxis(vertical);
}
