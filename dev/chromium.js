import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of CHROMIUM_PATH or of a Chromium on PATH, or undefined. */
export function findChromium() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  return names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
}

export function launchChromium(args = []) {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({ executablePath, args: ['--disable-quic', ...args] });
}
