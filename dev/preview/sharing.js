import { getBlob } from './files.js';

export const sharing = {
  async shareFile(path, { fileName, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await getBlob(path)], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
