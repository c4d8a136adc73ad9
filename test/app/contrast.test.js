import { describe, expect, test } from 'vitest';
import palettes from '../../mobile/src/theme/palettes.json';

const SURFACES = ['background', 'card', 'highlight', 'input', 'tabBar', 'sheet'];
const TINTS = ['subtle', 'dangerSoft', 'successSoft', 'warningSoft'];

const listPairs = (colors, surfaces) =>
  colors.flatMap((color) => surfaces.map((surface) => [color, surface]));

const TEXT_PAIRS = [
  ...listPairs(['foreground', 'muted', 'accentText'], [...SURFACES, ...TINTS]),
  ...listPairs(['danger', 'success', 'warning', 'violet', 'lime', 'pink'], SURFACES),
  ...listPairs(['onAccent'], ['accent', 'accentDeep']),
  ['onDanger', 'danger'],
  ['danger', 'dangerSoft'],
  ['success', 'successSoft'],
  ['warning', 'warningSoft'],
  ['ink', 'paper'],
];
const CONTROL_PAIRS = [...listPairs(['outline', 'checked'], SURFACES), ['paper', 'checked']];

// WCAG 2.2, "relative luminance" and "contrast ratio".
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both themes define the same tokens', () => {
  expect(Object.keys(palettes.daylight)).toEqual(Object.keys(palettes.dark));
});

describe.each(Object.entries(palettes))('the %s theme', (themeName, colors) => {
  const listPairsBelow = (pairs, minimum) =>
    pairs.filter(([color, surface]) => calculateContrast(colors[color], colors[surface]) < minimum);

  test('gives text a contrast of 4.5', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives the outlines of controls a contrast of 3', () => {
    expect(listPairsBelow(CONTROL_PAIRS, 3)).toEqual([]);
  });
});
