import { launchChromium } from './chromium.js';

// The first request makes Metro compile the whole app.
const LOAD_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 120_000;

/** Opens the preview at `url` in a phone-sized page. `microphonePath` is a WAV file to record. */
export async function openPreview(
  url,
  {
    width = 390,
    height = 844,
    deviceScaleFactor = 1,
    preferences,
    microphonePath,
    initScripts = [],
  } = {},
) {
  const browser = await launchChromium([
    // Phones do not hint glyphs.
    '--font-render-hinting=none',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    ...(microphonePath ? [`--use-file-for-fake-audio-capture=${microphonePath}%noloop`] : []),
  ]);
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor,
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  // Without Metro's sockets, saving a source file does not reload the page.
  await page.routeWebSocket(/.*/, () => {});
  if (preferences) {
    await page.addInitScript((json) => {
      globalThis.localStorage.preferences ??= json;
    }, JSON.stringify(preferences));
  }
  for (const script of initScripts) await page.addInitScript(script);
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  return { page, pageErrors, close: () => browser.close() };
}
