import path from 'node:path';
import { createInboxClient } from '../automation/inbox.js';
import { createUser } from '../automation/user.js';
import { openPreview } from '../openPreview.js';
import { auditScreen } from './auditScreen.js';
import { SIZES } from './options.js';
import {
  exposeTextScaleLimits,
  installReadInterceptor,
  scrollToPage,
  waitUntilIdle,
} from './pageScripts.js';
import { applyVariant } from './variants.js';

const IDLE_INTERVAL_MS = 300;
// The flows find controls by their English names.
const FLOW_VARIANT = { language: 'en', theme: 'dark', size: 'large' };

/** Returns the functions that photograph the open screen in each of `variants`. */
function createCaptureActions({ page, user, routeNames, variants, outputDirectory, onPicture }) {
  const waitForScreen = () => page.evaluate(waitUntilIdle, IDLE_INTERVAL_MS);
  const setReadMode = (mode) =>
    page.evaluate((nextMode) => globalThis.databaseReadInterceptor.setMode(nextMode), mode);

  async function captureVariant({ routeName, state, variant, maxPageCount }) {
    await applyVariant(page, variant);
    const variantName = `${variant.size}-${variant.theme}-${variant.language}`;
    for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
      if (pageIndex > 0 && !(await page.evaluate(scrollToPage, pageIndex))) break;
      await waitForScreen();
      if (SIZES[variant.size].hasLargeText) {
        await page.evaluate(exposeTextScaleLimits);
        await waitForScreen();
      }
      const fileName = `${variantName}/${routeName}-${state}-${pageIndex + 1}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName), animations: 'disabled' });
      onPicture({
        routeName,
        state,
        variant,
        fileName,
        problems: await page.evaluate(auditScreen),
      });
    }
    if (maxPageCount > 1) await page.evaluate(scrollToPage, 0);
  }

  /** A screen that scrolls gets up to `maxPageCount` pictures. */
  async function captureScreen(state = 'default', maxPageCount = 1) {
    await waitForScreen();
    // React Navigation titles the document with the focused route, or a newly opened tab.
    const routeName = (await page.title()).replace(/Tab$/, '');
    if (!routeNames.includes(routeName)) return;
    for (const variant of variants)
      await captureVariant({ routeName, state, variant, maxPageCount });
    await applyVariant(page, FLOW_VARIANT);
    await waitForScreen();
  }

  async function captureOfflineState() {
    await page.context().setOffline(true);
    await captureScreen('offline');
    await page.context().setOffline(false);
  }

  /** `openScreen` must open a screen whose data is not cached yet. Ends after pressing Retry. */
  async function captureLoadingAndError(openScreen) {
    await waitForScreen();
    await setReadMode('blocked');
    await openScreen();
    await captureScreen('loading');
    await setReadMode('failing');
    await user.getControl('Retry').waitFor();
    await setReadMode('normal');
    await captureScreen('error');
    // A change that arrives meanwhile reloads the screen by itself.
    if (await user.getControl('Retry').isVisible()) await user.pressButtons('Retry');
  }

  /** Opens a screen through `buttonNames`, with pictures of its loading and error states. */
  async function openScreenWithStates(...buttonNames) {
    await captureLoadingAndError(() => user.pressButtons(...buttonNames));
  }

  return { captureScreen, captureOfflineState, captureLoadingAndError, openScreenWithStates };
}

/** Opens a fresh install of the app, and returns what a flow needs. */
export async function openSession({ previewUrl, inboxUrl, previewOptions, ...captureOptions }) {
  const preferences = { theme: 'system', language: 'system' };
  const preview = await openPreview(previewUrl, { ...previewOptions, preferences });
  const { page } = preview;
  await page.evaluate(installReadInterceptor);
  await applyVariant(page, FLOW_VARIANT);
  const user = createUser(page, createInboxClient(inboxUrl));
  return { ...preview, user, ...createCaptureActions({ page, user, ...captureOptions }) };
}
