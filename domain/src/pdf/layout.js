import { splitLines } from '../text.js';

// All lengths are in points.
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

// A multiple of 3, which makes it a whole number of CSS pixels.
export const CONTENT_WIDTH = 486;
export const LABEL_COLUMN_WIDTH = 84;
export const FOOTER_LINE_HEIGHT = 10.5;

const TOP_MARGIN = 52;
const FOOTER_BOTTOM = 26;
const FOOTER_PADDING = 8;
const FOOTER_GAP = 16;
// Widens the left margin for punched holes.
const BINDING_OFFSET = 8;
// Low enough for a footer in capitals.
const FOOTER_CHARACTERS_PER_LINE = 100;
const MAX_FOOTER_PARAGRAPH_COUNT = 4;

export function splitFooterText(footerText) {
  const lines = splitLines(footerText);
  return lines.length > MAX_FOOTER_PARAGRAPH_COUNT ? [lines.join(' · ')] : lines;
}

/** Returns the paper's size, and the boxes of content and footer measured from its bottom left. */
export function getPageLayout({ paperSize, footerText }) {
  const paper = PAPER_SIZES[paperSize];
  const footerLineCount = splitFooterText(footerText).reduce(
    (lineCount, line) => lineCount + Math.ceil(line.length / FOOTER_CHARACTERS_PER_LINE),
    1,
  );
  const footerHeight = Math.ceil(FOOTER_PADDING + footerLineCount * FOOTER_LINE_HEIGHT);
  const bottom = FOOTER_BOTTOM + footerHeight + FOOTER_GAP;
  const left = Math.round((paper.width - CONTENT_WIDTH) / 2) + BINDING_OFFSET;
  return {
    paper,
    content: { left, bottom, width: CONTENT_WIDTH, height: paper.height - TOP_MARGIN - bottom },
    footer: { bottom: FOOTER_BOTTOM, height: footerHeight },
  };
}
