import { AppError } from '@chalkline/domain/errors';

const TIMEOUT_MS = 15_000;
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

/** Returns the JSON response of a store's API, or null if the store rejects the request's ids. */
export async function requestStoreApi(url, options) {
  try {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const body = await response.text();
    if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`status ${response.status}`);
    return JSON.parse(body);
  } catch (error) {
    const { host } = new URL(url);
    throw new AppError('SERVICE_UNAVAILABLE', `request to ${host} failed: ${error.message}`);
  }
}
