import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Returns the first truthy result of `getValue`. The test's own timeout limits the wait. */
export async function waitUntil(getValue) {
  for (;;) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
}
