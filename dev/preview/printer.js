import { loadFontAssets } from '../../mobile/src/device/printer.js';
import { resizePicture } from '../../mobile/src/device/resizePicture.js';

async function fetchBytes(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`url (${url}) returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The browser cannot print to a file, so the dev server's Chromium does. */
export function createPrinter(serverUrl) {
  return {
    loadFonts: () => loadFontAssets(fetchBytes),

    async encodePicture(sourceUri, options) {
      const { uri, width, height } = await resizePicture(sourceUri, options);
      return { bytes: await fetchBytes(uri), width, height };
    },

    renderPdf: (options) =>
      fetchBytes(`${serverUrl}/dev/pdf`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(options),
      }),
  };
}
