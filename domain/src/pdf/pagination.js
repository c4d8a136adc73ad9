export const KEEP_WITH_NEXT_SELECTOR = 'h2, h3, .keep-with-next';
export const KEEP_WITH_PREVIOUS_SELECTOR = '.keep-with-previous';

/**
 * WebKit repeats no table head and ignores `break-before: avoid` and `break-after: avoid`, but iOS
 * runs scripts before it prints. This one turns those rules into forced page breaks between the
 * children of <body>. Android runs no script, and needs none. The source is a string because Hermes
 * does not keep the source of functions.
 */
export const PAGINATION_SCRIPT = String.raw`
const SAFETY_MARGIN_PX = 4;
const OVERSIZE_MARGIN_PX = 60;
const MIN_FRAGMENT_HEIGHT_PX = 30;

const getBox = (target) => target.getBoundingClientRect();
const isKeptWithNext = (element) => element.matches('${KEEP_WITH_NEXT_SELECTOR}');
const isKeptWithPrevious = (element) => element.matches('${KEEP_WITH_PREVIOUS_SELECTOR}');

function splitTable(table, maxBottom) {
  const rows = [...table.querySelectorAll(':scope > tbody > tr')];
  let rowIndex = rows.findIndex((row) => getBox(row).bottom > maxBottom);
  while (rowIndex > 0 && isKeptWithNext(rows[rowIndex - 1])) rowIndex -= 1;
  if (rowIndex <= 0) return null;
  const remainder = table.cloneNode();
  if (table.tHead) remainder.append(table.tHead.cloneNode(true));
  remainder.createTBody().append(...rows.slice(rowIndex));
  table.after(remainder);
  return remainder;
}

function splitParagraph(paragraph, maxBottom) {
  const textNode = paragraph.firstChild;
  const { top, bottom } = getBox(paragraph);
  const splitBottom = Math.min(maxBottom, bottom - MIN_FRAGMENT_HEIGHT_PX);
  function getWordBox({ index }) {
    const range = document.createRange();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + 1);
    return getBox(range);
  }
  const words = [...paragraph.textContent.matchAll(/\S+/g)];
  const firstWord = words.find((word) => getWordBox(word).bottom > splitBottom);
  if (!firstWord || getWordBox(firstWord).top < top + MIN_FRAGMENT_HEIGHT_PX) return null;
  const remainder = paragraph.cloneNode();
  remainder.append(textNode.splitText(firstWord.index));
  paragraph.after(remainder);
  return remainder;
}

function splitBlock(block, maxBottom) {
  if (block.matches('table')) return splitTable(block, maxBottom);
  const isPlainParagraph = block.matches('p') && block.childElementCount === 0;
  return isPlainParagraph ? splitParagraph(block, maxBottom) : null;
}

function findPageStart(block, maxBottom) {
  const remainder = splitBlock(block, maxBottom);
  if (remainder) return remainder;
  const previous = block.previousElementSibling;
  if (!previous || !(isKeptWithNext(previous) || isKeptWithPrevious(block))) return block;
  return findPageStart(previous, getBox(previous).bottom - SAFETY_MARGIN_PX);
}

// A layout starts the loading of the fonts, for which the load event then waits.
getBox(document.body);

addEventListener('load', () => {
  const pageHeight = (document.body.dataset.pageHeight * 4) / 3 - SAFETY_MARGIN_PX;
  let pageTop = getBox(document.documentElement).top;
  for (let block = document.body.firstElementChild; block; block = block.nextElementSibling) {
    if (block.matches('.new-page')) pageTop = getBox(block).top;
    while (getBox(block).bottom > pageTop + pageHeight) {
      const pageStart = findPageStart(block, pageTop + pageHeight);
      if (getBox(pageStart).top > pageTop) {
        pageStart.classList.add('new-page');
        pageTop = getBox(pageStart).top;
        block = pageStart;
      } else {
        // The block is taller than a page, so WebKit breaks it somewhere near the bottom.
        pageTop += pageHeight - OVERSIZE_MARGIN_PX;
      }
    }
  }
});
`;
