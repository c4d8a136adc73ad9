import { ACTION_IDLE_MS } from './captureScreen.js';
import { resetQueryCache, waitUntilIdle } from './pageScripts.js';
import { injectError } from './serverResponses.js';

/** Returns functions that put the open screen into a state, capture it, and restore it. */
export function createStateCaptures({ page, user, captureScreen }) {
  const waitForScreen = () => page.evaluate(waitUntilIdle, ACTION_IDLE_MS);
  const setReadMode = (mode) =>
    page.evaluate((nextMode) => globalThis.readInterceptor.setMode(nextMode), mode);

  async function captureOfflineState(state = 'offline') {
    await page.context().setOffline(true);
    await captureScreen(state);
    await page.context().setOffline(false);
  }

  /**
   * The states while the phone's data is read, and after that has failed. A screen that keeps its
   * last rows loads only once, so its `startLoading` must open it.
   */
  async function captureReadStates(startLoading = () => page.evaluate(resetQueryCache)) {
    await waitForScreen();
    await setReadMode('blocked');
    await startLoading();
    await user.getField('Loading').first().waitFor();
    await captureScreen('loading');
    await setReadMode('failing');
    await user.getControl('Retry').waitFor();
    await captureScreen('error');
    await setReadMode('normal');
    await page.evaluate(resetQueryCache);
    await waitForScreen();
  }

  /** The error that a press of `buttonName` shows. */
  async function captureErrorAlert(state, buttonName) {
    const button = await user.getControl(buttonName).elementHandle();
    async function enterState() {
      await button.click();
      await page.getByRole('alert').first().waitFor();
    }
    await captureScreen(state, { enterState });
  }

  /** The states while the request that `buttonName` sends is pending, and after it has failed. */
  async function captureRequestStates(buttonName, urlPattern) {
    let sendResponse;
    const delay = new Promise((resolve) => {
      sendResponse = resolve;
    });
    const error = { status: 503, code: 'SERVICE_UNAVAILABLE', delay };
    const restoreServer = await injectError(page, urlPattern, error);
    await user.pressButtons(buttonName);
    await captureScreen('loading');
    sendResponse();
    await page.getByRole('alert').first().waitFor();
    await captureErrorAlert('error', buttonName);
    await restoreServer();
  }

  return { captureOfflineState, captureReadStates, captureErrorAlert, captureRequestStates };
}
