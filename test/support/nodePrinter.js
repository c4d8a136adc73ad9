import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { printPdf } from '../../dev/printPdf.js';

const require = createRequire(import.meta.url);
const FONT_VARIANTS = ['300Light', '400Regular', '600SemiBold'];

async function loadFont(variant) {
  const fontPath = `@expo-google-fonts/ibm-plex-sans/${variant}/IBMPlexSans_${variant}.ttf`;
  return { weight: parseInt(variant), bytes: await readFile(require.resolve(fontPath)) };
}

/** `device.printer` on Node, for Vitest and the benchmarks. */
export function createNodePrinter(platform = 'android') {
  return {
    loadFonts: () => Promise.all(FONT_VARIANTS.map(loadFont)),

    async encodePicture(uri, { maxEdgePixels, quality, format }) {
      const { data, info } = await sharp(fileURLToPath(uri))
        .autoOrient()
        .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
        .toFormat(format, { quality: quality * 100 })
        .toBuffer({ resolveWithObject: true });
      return { bytes: data, width: info.width, height: info.height };
    },

    renderPdf: (job) => printPdf({ ...job, platform }),
  };
}
