import { AppError } from '@chalkline/domain/errors';
import { createHttpClient } from './httpClient.js';

const STORAGE_KEY = 'serverUrl';

function parseUrl(text) {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/** Returns one spelling for each server, or null for empty `input`. The scheme defaults to https. */
export function normalizeServerUrl(input) {
  const text = input?.trim();
  if (!text) return null;
  const url = parseUrl(text);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username) {
    throw new AppError('VALIDATION_FAILED', `serverUrl (${text}) is not an HTTP address`, {
      fieldName: 'serverUrl',
    });
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** Returns the address that the user entered, or else the build's, or null. */
export async function loadServerUrl(device, defaultServerUrl) {
  return (await device.preferences.getItem(STORAGE_KEY)) ?? normalizeServerUrl(defaultServerUrl);
}

/** Stores `input` if a Chalkline server responds there. Empty `input` restores the build's address. */
export async function saveServerUrl({ device, signal }, input) {
  const serverUrl = normalizeServerUrl(input);
  if (!serverUrl) return device.preferences.removeItem(STORAGE_KEY);
  const sendRequest = createHttpClient({ serverUrl, signal });
  const capabilities = await sendRequest({ method: 'GET', path: '/capabilities' });
  if (!capabilities?.languages) {
    throw new AppError('SERVICE_UNAVAILABLE', `serverUrl (${serverUrl}) is not a Chalkline server`);
  }
  return device.preferences.setItem(STORAGE_KEY, serverUrl);
}
