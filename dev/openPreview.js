import { launchChromium } from './chromium.js';

// The first request makes Metro compile the whole app.
const LOAD_TIMEOUT_MS = 600_000;

/** Opens the preview at `url` in a phone-sized page. `microphonePath` is a WAV file to record. */
export async function openPreview(
  url,
  { width = 390, height = 844, preferences, microphonePath } = {},
) {
  const browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    ...(microphonePath ? [`--use-file-for-fake-audio-capture=${microphonePath}%noloop`] : []),
  ]);
  const page = await browser.newPage({ viewport: { width, height }, locale: 'en-GB' });
  // Without Metro's sockets, saving a source file does not reload the page.
  await page.routeWebSocket(/.*/, () => {});
  if (preferences) {
    await page.addInitScript((json) => {
      globalThis.localStorage.preferences ??= json;
    }, JSON.stringify(preferences));
  }
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  return { page, close: () => browser.close() };
}
