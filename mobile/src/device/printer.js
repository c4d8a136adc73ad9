import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

export const printer = {
  /** Returns the PDF's bytes. `width`, `height` and `margins` are in points. */
  async renderPdf({ html, width, height, margins }) {
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
