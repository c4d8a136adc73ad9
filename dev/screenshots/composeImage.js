import sharp from 'sharp';
import { launchChromium } from '../chromium.js';

/** Writes the PNG `pictures` side by side to `outputPath`, each styled by `pictureCss`. */
export async function composeImage({ pictures, pictureCss, outputPath }) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ deviceScaleFactor: 1.5 });
    const images = pictures.map(
      (bytes) =>
        `<img style="${pictureCss}" src="data:image/png;base64,${bytes.toString('base64')}">`,
    );
    await page.setContent(
      `<main style="display: inline-flex; gap: 24px; padding: 2px">${images.join('')}</main>`,
    );
    const bytes = await page.locator('main').screenshot({ omitBackground: true });
    await sharp(bytes).png({ palette: true, compressionLevel: 9 }).toFile(outputPath);
  } finally {
    await browser.close();
  }
}
