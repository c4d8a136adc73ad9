/** The browser cannot print to a file, so the dev server's Chromium does. */
export function createPrinter(serverUrl) {
  return {
    async renderPdf(options) {
      const response = await fetch(`${serverUrl}/dev/pdf`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(options),
      });
      if (!response.ok) throw new Error(`POST /dev/pdf returned status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
