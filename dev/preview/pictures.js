import { getDocumentAsync } from 'expo-document-picker';
import { pictures as phonePictures } from '../../mobile/src/device/pictures.js';

// In a browser, expo-image-picker rejects the whole pick for one file of an unknown media type.
async function pickFiles({ isMultiple = true } = {}) {
  const { assets } = await getDocumentAsync({
    type: ['image/*', '.heic'],
    multiple: isMultiple,
    base64: false,
  });
  return (assets ?? []).map(({ uri }) => uri);
}

/** Adds what phones have and Chromium lacks: a HEIC decoder, and files to read pixels from. */
export function createPictures(serverUrl) {
  async function getDecodableUri(uri) {
    const blob = await (await fetch(uri)).blob();
    const isHeic = /^ftyp(hei|mif1)/.test(await blob.slice(4, 12).text());
    if (!isHeic) return uri;
    const response = await fetch(`${serverUrl}/dev/heic`, {
      method: 'POST',
      headers: { 'Content-Type': 'image/heic' },
      body: blob,
    });
    if (!response.ok) throw new Error(`POST /dev/heic returned status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  }

  async function readPixels(uri, { maxEdgePixels }) {
    const response = await fetch(await getDecodableUri(uri));
    const image = await createImageBitmap(await response.blob());
    const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
    const [width, height] = [image.width, image.height].map((length) => Math.ceil(length * scale));
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    return context.getImageData(0, 0, width, height);
  }

  return {
    ...phonePictures,
    createJpeg: async (uri, options) =>
      phonePictures.createJpeg(await getDecodableUri(uri), options),
    pickFromCamera: () => pickFiles({ isMultiple: false }),
    pickFromLibrary: pickFiles,
    readPixels,
  };
}
