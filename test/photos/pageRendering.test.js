import { FULL_FRAME_CORNERS, isConvex } from '@chalkline/domain/pageCorners';
import { describe, expect, test } from 'vitest';
import { detectPageCorners } from '../../mobile/src/pictures/detectPageCorners.js';
import { estimateAspectRatio } from '../../mobile/src/pictures/perspective.js';
import { renderPage } from '../../mobile/src/pictures/renderPage.js';
import { decodeImage, openBitmap } from '../fakes/imageCodecs.js';
import {
  createPagePhoto,
  createQuadrantPicture,
  getQuadrantColors,
  PAGE_CORNERS,
  readPixels,
} from '../support/pictureFixtures.js';

const createPixels = (colors) => readPixels(createQuadrantPicture({ colors }));

describe('detectPageCorners', () => {
  test('finds a tilted page on a table', async () => {
    const corners = detectPageCorners(
      await readPixels(createPagePhoto({ width: 150, height: 200 })),
    );

    const distances = corners.map(({ x, y }, index) =>
      Math.hypot(x - PAGE_CORNERS[index].x, y - PAGE_CORNERS[index].y),
    );
    expect(Math.max(...distances)).toBeLessThan(0.015);
  });

  test.each(['white', 'black'])('selects all of a %s picture', async (color) => {
    expect(detectPageCorners(await createPixels(Array(4).fill(color)))).toEqual(FULL_FRAME_CORNERS);
  });
});

test('crossed corners are not convex', () => {
  const [topLeft, topRight, ...bottomCorners] = PAGE_CORNERS;

  expect(isConvex([topRight, topLeft, ...bottomCorners])).toBe(false);
});

test('an A4 page that is photographed at 40 degrees keeps its proportions', () => {
  const tilt = (40 * Math.PI) / 180;
  // A 28 mm lens, which is not the one that the estimate assumes, 400 mm from the page.
  const corners = FULL_FRAME_CORNERS.map(({ x, y }) => {
    const [pageX, pageY] = [(x - 0.5) * 210, (y - 0.5) * 297];
    const scale = 3230 / (400 - pageY * Math.sin(tilt));
    return { x: 1500 + pageX * scale, y: 2000 + pageY * Math.cos(tilt) * scale };
  });

  expect(estimateAspectRatio(corners, { width: 3000, height: 4000 })).toBeCloseTo(210 / 297, 1);
});

describe('renderPage', () => {
  async function renderQuadrants(colors) {
    const bitmap = await renderPage(await createPixels(colors), FULL_FRAME_CORNERS, {
      width: 101,
      height: 75,
    });
    return getQuadrantColors(await readPixels(openBitmap(await decodeImage(Buffer.from(bitmap)))));
  }

  test('whitens paper in a shadow', async () => {
    expect(await renderQuadrants(['#DDD', '#777', '#DDD', '#DDD'])).toEqual(Array(4).fill('white'));
  });

  test('does not take large printed areas for a shadow', async () => {
    expect(await renderQuadrants(['#DDD', 'black', 'red', '#DDD'])).toEqual([
      'white',
      'black',
      'red',
      'white',
    ]);
  });

  test('renders a picture with no paper in it', async () => {
    expect(await renderQuadrants(Array(4).fill('black'))).toEqual(Array(4).fill('black'));
  });
});
