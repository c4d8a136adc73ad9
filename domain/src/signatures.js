/** The coordinate space of a signature's `pathData`, on the screen and in the PDF. */
export const SIGNATURE_SIZE = { width: 600, height: 360 };
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;
export const SIGNATURE_STROKE_WIDTH = 4;

// Anything smaller is an accidental touch.
const MIN_SIGNATURE_EXTENT = 40;

const formatPoint = ({ x, y }) => `${Math.round(x)},${Math.round(y)}`;

/** Curves through the midpoints between `points`, which hides the touch screen's sampling. */
function formatStroke(points) {
  const curves = points.slice(1).map((point, index) => {
    const previous = points[index];
    const midpoint = { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
    return `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}L${formatPoint(points.at(-1))}`;
}

/** Converts `strokes`, each a list of points, to SVG path data. */
export function formatPathData(strokes) {
  return strokes.map(formatStroke).join('');
}

export function isSignatureDrawn(strokes) {
  const [firstPoint, ...points] = strokes.flat();
  return points.some(
    ({ x, y }) => Math.hypot(x - firstPoint.x, y - firstPoint.y) >= MIN_SIGNATURE_EXTENT,
  );
}
