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

function drawOnCanvas(image, { region, maxEdgePixels, rotationDegrees = 0 }) {
  const { originX = 0, originY = 0, width, height } = region ?? image;
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  const [scaledWidth, scaledHeight] = [width, height].map((length) =>
    Math.max(1, Math.round(length * scale)),
  );
  const canvas =
    rotationDegrees % 180 === 0
      ? new OffscreenCanvas(scaledWidth, scaledHeight)
      : new OffscreenCanvas(scaledHeight, scaledWidth);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.translate(-scaledWidth / 2, -scaledHeight / 2);
  context.drawImage(image, originX, originY, width, height, 0, 0, scaledWidth, scaledHeight);
  return canvas;
}

/** Works on a canvas. The development server decodes HEIC, which phones can and Chromium cannot. */
export function createPictures(serverUrl) {
  async function convertHeic(blob) {
    const response = await fetch(`${serverUrl}/dev/heic`, {
      method: 'POST',
      headers: { 'Content-Type': 'image/heic' },
      body: blob,
    });
    if (!response.ok) throw new Error(`POST /dev/heic returned status ${response.status}`);
    return response.blob();
  }

  async function decodeImage(uri) {
    const blob = await (await fetch(uri)).blob();
    const isHeic = /^ftyp(hei|mif1)/.test(await blob.slice(4, 12).text());
    return createImageBitmap(isHeic ? await convertHeic(blob) : blob);
  }

  return {
    ...phonePictures,
    pickFromCamera: () => pickFiles({ isMultiple: false }),
    pickFromLibrary: pickFiles,
    async createJpeg(uri, { quality, ...transforms }) {
      const canvas = drawOnCanvas(await decodeImage(uri), transforms);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height };
    },
    async readPixels(uri, { maxEdgePixels }) {
      const canvas = drawOnCanvas(await decodeImage(uri), { maxEdgePixels });
      return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    },
  };
}
