import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPage(page) {
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const { width, height } = page.getViewport({ scale: 1 });
  const getBaseline = (item) => item?.transform[5];
  const text = items
    .map((item, index) =>
      getBaseline(item) === getBaseline(items[index + 1]) ? item.str : `${item.str} `,
    )
    .join('')
    .trim();
  const images = argsArray
    .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
    .map(([, imageWidth, imageHeight]) => ({ width: imageWidth, height: imageHeight }));
  return { width, height, text: text.replace(/\s+/g, ' '), images };
}

/** Returns `{ width, height, text, images }` for each page. Under Jest, use readPdf.js. */
export async function readPdfPages(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return pages;
}
