// Under Metro, the ES module build fails at import in its old tslib.
import { ParseSpeeds, PDFDocument } from 'pdf-lib/cjs/index.js';
import { renderHtmlDocument } from './document.js';
import { renderFooters } from './footers.js';
import { getPageLayout } from './layout.js';

async function addMarginsAndFooters(pdf, footerPdf, { paper, content, footer }) {
  const footerPages = footerPdf.getPages();
  const footerBoxes = footerPages.map((page) => ({
    left: 0,
    right: content.width,
    top: page.getHeight(),
    bottom: page.getHeight() - footer.height,
  }));
  const footers = await pdf.embedPages(footerPages, footerBoxes);
  pdf.getPages().forEach((page, pageIndex) => {
    page.setSize(paper.width, paper.height);
    page.translateContent(content.left, content.bottom);
    page.resetPosition();
    page.drawPage(footers[pageIndex], { x: content.left, y: footer.bottom });
  });
}

/**
 * Prints `bodyHtml` with `printer`, and returns the PDF's `{ bytes, pageCount }`.
 * iOS can print neither a footer nor a page number. The footers are therefore printed in a second
 * pass, which gives them the body's fonts and line breaking, and stamped onto the pages.
 */
export async function printDocument(printer, { bodyHtml, title, language, design }) {
  const layout = getPageLayout(design);
  const { width, height } = layout.content;
  const fonts = await printer.loadFonts();

  async function printPages(pagesHtml) {
    const options = { bodyHtml: pagesHtml, language, design, fonts, pageHeight: height };
    const bytes = await printer.renderPdf({ html: renderHtmlDocument(options), width, height });
    return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fast });
  }

  const pdf = await printPages(bodyHtml);
  const pageCount = pdf.getPageCount();
  const footerPdf = await printPages(renderFooters({ title, language, design, pageCount }));
  await addMarginsAndFooters(pdf, footerPdf, layout);
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setAuthor(design.companyName);
  pdf.setLanguage(language);
  pdf.setCreator('Chalkline');
  return { bytes: await pdf.save({ useObjectStreams: false }), pageCount };
}
