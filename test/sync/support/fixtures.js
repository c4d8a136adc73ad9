import { test as baseTest, vi } from 'vitest';
import { startInMemoryBackend } from '../../support/inMemoryBackend/index.js';
import { cloneDevice, startClient } from './client.js';
import { interceptFetch } from './network.js';
import { createMeeting } from './records.js';

/** `phone` and `tablet` share one account. `meeting` holds the ids of records that both have. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
  backend: async ({}, use) => {
    const backend = await startInMemoryBackend({ pageSize: 3 });
    await use(backend);
    await backend.stop();
  },
  network: async ({ backend }, use) => {
    const network = interceptFetch(backend.url);
    await use(network);
    network.restoreFetch();
  },
  phone: async ({ backend }, use) => {
    const phone = await startClient(backend.url);
    await use(phone);
    await phone.dispose();
  },
  meeting: async ({ phone }, use) => {
    const meeting = await createMeeting(phone);
    await phone.syncNow();
    await use(meeting);
  },
  // eslint-disable-next-line no-unused-vars -- The meeting has to exist before the tablet's pull.
  tablet: async ({ backend, phone, meeting }, use) => {
    const tablet = await startClient(backend.url, { device: cloneDevice(phone.device) });
    await tablet.syncNow();
    await use(tablet);
    await tablet.dispose();
  },
});

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 60_000, interval: 10 });
}
