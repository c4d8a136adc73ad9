/** Returns a function that resolves to the PNG bytes of the viewport of `page`. */
export async function createPngCapture(page) {
  // A second DevTools session ignores the emulated scale factor.
  const isScaled = await page.evaluate(() => devicePixelRatio > 1);
  if (isScaled) return () => page.screenshot();

  // page.screenshot() cannot turn off the slow PNG compression.
  const devTools = await page.context().newCDPSession(page);
  return async function capturePng() {
    const { data } = await devTools.send('Page.captureScreenshot', { optimizeForSpeed: true });
    return Buffer.from(data, 'base64');
  };
}
