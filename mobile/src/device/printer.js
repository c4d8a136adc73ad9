import { IBMPlexSans_300Light } from '@expo-google-fonts/ibm-plex-sans/300Light';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { resizePicture } from './resizePicture.js';

// Unlike the app's own typeface, this one covers Greek and Cyrillic.
const FONTS = [
  { weight: 300, assetId: IBMPlexSans_300Light },
  { weight: 400, assetId: IBMPlexSans_400Regular },
  { weight: 600, assetId: IBMPlexSans_600SemiBold },
];

/** Returns the `{ weight, bytes }` of each bundled font, as read by `readUri`. */
export function loadFontAssets(readUri) {
  return Promise.all(
    FONTS.map(async ({ weight, assetId }) => {
      const [{ localUri }] = await Asset.loadAsync(assetId);
      return { weight, bytes: await readUri(localUri) };
    }),
  );
}

async function readAndDeleteFile(uri) {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export const printer = {
  loadFonts: () => loadFontAssets((uri) => new File(uri).bytes()),

  /** Returns `{ bytes, width, height }`. `options` are those of `resizePicture`. */
  async encodePicture(sourceUri, options) {
    const { uri, width, height } = await resizePicture(sourceUri, options);
    return { bytes: await readAndDeleteFile(uri), width, height };
  },

  /** Returns the bytes of a PDF without margins. `width` and `height` are whole points. */
  async renderPdf({ html, width, height }) {
    // Android would otherwise apply the system's text size.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return readAndDeleteFile(uri);
  },
};
