import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { auditScreen } from './auditScreen.js';
import { createPngCapture } from './createPngCapture.js';
import { SIZES } from './options.js';
import {
  dismissMessages,
  exposeTextScaleLimits,
  scrollToPage,
  waitUntilIdle,
} from './pageScripts.js';
import { applyVariant } from './variants.js';

// The flows find controls by their English names.
export const FLOW_VARIANT = { language: 'en', theme: 'dark', size: 'large' };
export const ACTION_IDLE_MS = 300;
// A change of variant only renders, and a list renders its next rows within 50 ms.
const RENDER_IDLE_MS = 55;
const SHIMMER_SELECTOR = '[role=progressbar][aria-busy=true]:visible';

/** Returns `captureScreen(state, options)`, which captures the open screen in all `variants`. */
export async function createScreenCapture({
  page,
  routeNames,
  variants,
  outputDirectory,
  onPicture,
}) {
  const capturePng = await createPngCapture(page);
  const waitForRender = () => page.evaluate(waitUntilIdle, RENDER_IDLE_MS);

  async function savePicture({ routeName, state, variant }, pageIndex) {
    const variantName = `${variant.size}-${variant.theme}-${variant.language}`;
    const fileName = `${variantName}/${routeName}-${state}-${pageIndex + 1}.png`;
    await mkdir(path.join(outputDirectory, variantName), { recursive: true });
    await writeFile(path.join(outputDirectory, fileName), await capturePng());
    onPicture({ routeName, state, variant, fileName, problems: await page.evaluate(auditScreen) });
  }

  async function savePages(target, maxPageCount) {
    for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
      if (pageIndex > 0 && !(await page.evaluate(scrollToPage, pageIndex))) break;
      await waitForRender();
      if (SIZES[target.variant.size].hasLargeText) {
        await page.evaluate(exposeTextScaleLimits);
        await waitForRender();
      }
      await savePicture(target, pageIndex);
    }
    if (maxPageCount > 1) await page.evaluate(scrollToPage, 0);
  }

  /**
   * A screen that scrolls gets up to `maxPageCount` pictures. `enterState` runs once in each
   * language, for a state whose text is translated only when it arises.
   */
  return async function captureScreen(state = 'default', { maxPageCount = 1, enterState } = {}) {
    await page.evaluate(waitUntilIdle, ACTION_IDLE_MS);
    if (state !== 'loading')
      await page.locator(SHIMMER_SELECTOR).first().waitFor({ state: 'detached' });
    await page.evaluate(dismissMessages);
    // React Navigation titles the document with the focused route, or a newly opened tab.
    const routeName = (await page.title()).replace(/Tab$/, '');
    if (!routeNames.includes(routeName)) return;

    for (const [index, variant] of variants.entries()) {
      await applyVariant(page, variant);
      if (enterState && variant.language !== variants[index - 1]?.language) {
        await page.evaluate(dismissMessages);
        await enterState();
        await page.evaluate(waitUntilIdle, ACTION_IDLE_MS);
      }
      await savePages({ routeName, state, variant }, maxPageCount);
    }
    await page.evaluate(dismissMessages);
    await applyVariant(page, FLOW_VARIANT);
    await waitForRender();
  };
}
