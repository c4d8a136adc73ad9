// `corners` are a scanned page's four `{ x, y }` points, clockwise from its top left.

export const FULL_FRAME_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Tells whether `corners`, as fractions of a picture, enclose a convex area of a usable size. */
export function isConvex(corners) {
  return corners.every((corner, index) => {
    const next = corners[(index + 1) % 4];
    const previous = corners[(index + 3) % 4];
    const crossProduct =
      (next.x - corner.x) * (previous.y - corner.y) - (next.y - corner.y) * (previous.x - corner.x);
    return crossProduct > 0.01;
  });
}
