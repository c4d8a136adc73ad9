import { launchChromium } from './chromium.js';

const POINTS_PER_INCH = 72;
const formatInches = (points) => `${points / POINTS_PER_INCH}in`;

/**
 * Does the job of expo-print for the preview and the tests, and returns the PDF's bytes.
 * `width` and `height` are in points. As on Android, margins come from the document's `@page` rule.
 */
export async function printPdf({ html, width, height }) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: formatInches(width),
      height: formatInches(height),
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
