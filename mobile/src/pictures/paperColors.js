import { clampNumber } from '../core/clampNumber.js';
import { projectPoint } from './perspective.js';

const GRID_SIZE = 32;
const SAMPLES_PER_EDGE = 5;
// Ink covers less than four fifths of a cell with text, and the brightest samples are noise.
const PAPER_PERCENTILE = 0.8;
// A cell that is darker or more colourful than this holds a picture, and not paper in a shadow.
const MIN_RELATIVE_BRIGHTNESS = 0.4;
const MAX_CHROMA_DIFFERENCE = 0.05;

const getBrightness = ([red, green, blue]) => red + green + blue + 1;

function selectPaperColor(colors) {
  const sorted = [...colors].sort((first, second) => getBrightness(first) - getBrightness(second));
  return sorted[Math.floor(sorted.length * PAPER_PERCENTILE)];
}

function sampleCell({ width, data }, homography, { column, row }) {
  return Array.from({ length: SAMPLES_PER_EDGE ** 2 }, (unused, index) => {
    const cellX = ((index % SAMPLES_PER_EDGE) + 0.5) / SAMPLES_PER_EDGE;
    const cellY = (index + 0.5) / SAMPLES_PER_EDGE ** 2;
    const { x, y } = projectPoint(
      homography,
      (column + cellX) / GRID_SIZE,
      (row + cellY) / GRID_SIZE,
    );
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [data[offset], data[offset + 1], data[offset + 2]];
  });
}

function isPaper(color, paperColor) {
  const brightness = getBrightness(color);
  const paperBrightness = getBrightness(paperColor);
  const hasSameHue = color.every(
    (value, channel) =>
      Math.abs(value / brightness - paperColor[channel] / paperBrightness) < MAX_CHROMA_DIFFERENCE,
  );
  return hasSameHue && brightness > paperBrightness * MIN_RELATIVE_BRIGHTNESS;
}

/** A grey spot in a printed picture looks like paper too, but its neighbours do not. */
function selectPaperCells(cells) {
  const paperColor = selectPaperColor(cells.map(({ color }) => color));
  const hasPaperColor = ({ color }) => isPaper(color, paperColor);
  const surroundedCells = cells.filter((cell, index) =>
    [0, -1, 1, -GRID_SIZE, GRID_SIZE].every((offset) =>
      hasPaperColor(cells[index + offset] ?? cell),
    ),
  );
  return surroundedCells.length > 0 ? surroundedCells : cells.filter(hasPaperColor);
}

function findNearestCell(cells, { column, row }) {
  const getDistance = (cell) => Math.abs(cell.column - column) + Math.abs(cell.row - row);
  return cells.reduce((nearest, cell) =>
    getDistance(cell) < getDistance(nearest) ? cell : nearest,
  );
}

/** Returns the index of the cell before `fraction`, and the weight of the one after it. */
function locateInGrid(fraction) {
  const position = clampNumber(fraction * GRID_SIZE - 0.5, 0, GRID_SIZE - 1);
  const index = Math.min(Math.floor(position), GRID_SIZE - 2);
  return { index, weight: position - index };
}

function mixColors(first, second, weight) {
  return [
    first[0] + (second[0] - first[0]) * weight,
    first[1] + (second[1] - first[1]) * weight,
    first[2] + (second[2] - first[2]) * weight,
  ];
}

/** Returns `getPaperColor(pageX, pageY)`: the `[red, green, blue]` of blank paper at that point. */
export function estimatePaperColors(pixels, homography) {
  const cells = Array.from({ length: GRID_SIZE ** 2 }, (unused, index) => {
    const position = { column: index % GRID_SIZE, row: Math.floor(index / GRID_SIZE) };
    return { ...position, color: selectPaperColor(sampleCell(pixels, homography, position)) };
  });
  const paperCells = selectPaperCells(cells);
  const colors = cells.map((cell) =>
    paperCells.includes(cell) ? cell.color : findNearestCell(paperCells, cell).color,
  );

  return function getPaperColor(pageX, pageY) {
    const column = locateInGrid(pageX);
    const row = locateInGrid(pageY);
    const index = row.index * GRID_SIZE + column.index;
    const upper = mixColors(colors[index], colors[index + 1], column.weight);
    const lower = mixColors(
      colors[index + GRID_SIZE],
      colors[index + GRID_SIZE + 1],
      column.weight,
    );
    return mixColors(upper, lower, row.weight);
  };
}
