import { expect, test } from 'vitest';
import { buildAnnotationPaths } from '../src/annotations.js';

function buildPaths(shape, size = { width: 1000, height: 500 }) {
  const annotation = { shape, startX: 0.2, startY: 0.5, endX: 0.6, endY: 0.5 };
  return buildAnnotationPaths({ ...size, annotations: [annotation] });
}

test('a picture without annotations has no path', () => {
  expect(buildAnnotationPaths({ width: 1000, height: 500, annotations: [] })).toEqual([]);
});

test("an arrow's head is at the end of the drag", () => {
  const [{ pathData }] = buildPaths('arrow');

  expect(pathData).toBe('M200.0 250.0L600.0 250.0M561.0 272.5L600.0 250.0L561.0 227.5');
});

test("the drag is a circle's diameter", () => {
  const [{ pathData }] = buildPaths('circle');

  expect(pathData).toBe('M400.0 250.0m-200 0a200.0 200.0 0 1 0 400 0a200.0 200.0 0 1 0 -400 0');
});

test('the stroke grows with the picture', () => {
  const [smallPath] = buildPaths('arrow');
  const [largePath] = buildPaths('arrow', { width: 1000, height: 2000 });

  expect(largePath.strokeWidth).toBe(2 * smallPath.strokeWidth);
});
