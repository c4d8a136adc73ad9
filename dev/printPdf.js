import { launchChromium } from './chromium.js';

const POINTS_PER_INCH = 72;
// A document takes two passes, which share one browser.
const IDLE_TIMEOUT_MS = 3000;
const WEBKIT_LIMITS = `<style>
  thead { break-inside: auto !important }
  * { break-after: auto !important }
  :not(.new-page) { break-before: auto !important }
</style>`;

const formatInches = (points) => `${points / POINTS_PER_INCH}in`;

let browserPromise = null;
let activeJobCount = 0;
let idleTimer = null;

/** Closes the browser now instead of after the idle timeout. */
export async function closePrintBrowser() {
  clearTimeout(idleTimer);
  const [launch] = await Promise.allSettled([takeBrowserPromise()]);
  await launch.value?.close();
}

function takeBrowserPromise() {
  const currentPromise = browserPromise;
  browserPromise = null;
  return currentPromise;
}

async function printPage(browser, { html, width, height, platform = 'android' }) {
  const isIos = platform === 'ios';
  const page = await browser.newPage({ javaScriptEnabled: isIos, offline: true });
  try {
    await page.setContent(isIos ? html.replace('</head>', `${WEBKIT_LIMITS}</head>`) : html);
    return await page.pdf({ width: formatInches(width), height: formatInches(height) });
  } finally {
    await page.close();
  }
}

/**
 * Does the job of expo-print for the preview and the tests, and returns the PDF's bytes. `width` and
 * `height` are in points. With the `platform` "ios", scripts run and the print CSS that WebKit
 * lacks is disabled.
 */
export async function printPdf(job) {
  clearTimeout(idleTimer);
  browserPromise ??= launchChromium();
  activeJobCount += 1;
  try {
    return await printPage(await browserPromise, job);
  } finally {
    activeJobCount -= 1;
    if (activeJobCount === 0) idleTimer = setTimeout(closePrintBrowser, IDLE_TIMEOUT_MS);
  }
}
