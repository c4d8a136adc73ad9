// Sizes are fractions of the picture's longer edge, so that they look alike at every scale.
const ARROWHEAD_LENGTH = 0.045;
const ARROWHEAD_ANGLE = Math.PI / 6;
// The white outline keeps the red line visible on brick and in greyscale print.
const STROKE_LAYERS = [
  { stroke: '#FFFFFF', relativeWidth: 0.014 },
  { stroke: '#E5202E', relativeWidth: 0.008 },
];

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const measureDistance = (start, end) => Math.hypot(end.x - start.x, end.y - start.y);

function buildArrowPath(start, end, longerEdge) {
  const headLength = Math.min(ARROWHEAD_LENGTH * longerEdge, measureDistance(start, end) / 2);
  const shaftAngle = Math.atan2(start.y - end.y, start.x - end.x);
  const [leftPoint, rightPoint] = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE].map((angle) => ({
    x: end.x + headLength * Math.cos(shaftAngle + angle),
    y: end.y + headLength * Math.sin(shaftAngle + angle),
  }));
  const shaft = `M${formatPoint(start)}L${formatPoint(end)}`;
  return `${shaft}M${formatPoint(leftPoint)}L${formatPoint(end)}L${formatPoint(rightPoint)}`;
}

/** The line from `start` to `end` is the circle's diameter. */
function buildCirclePath(start, end) {
  const radius = (measureDistance(start, end) / 2).toFixed(1);
  const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint(center)}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

const PATH_BUILDERS = { arrow: buildArrowPath, circle: buildCirclePath };

/**
 * Returns the SVG paths `{ pathData, stroke, strokeWidth }` of an attachment's annotations, in
 * paint order, for the view box "0 0 width height". Draw them unfilled, with round caps and joins.
 */
export function buildAnnotationPaths({ annotations, width, height }) {
  if (annotations.length === 0) return [];
  const longerEdge = Math.max(width, height);
  const pathData = annotations
    .map(({ shape, startX, startY, endX, endY }) => {
      const start = { x: startX * width, y: startY * height };
      const end = { x: endX * width, y: endY * height };
      return PATH_BUILDERS[shape](start, end, longerEdge);
    })
    .join('');
  return STROKE_LAYERS.map(({ stroke, relativeWidth }) => ({
    pathData,
    stroke,
    strokeWidth: relativeWidth * longerEdge,
  }));
}
