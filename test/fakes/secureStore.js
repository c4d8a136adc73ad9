import { getNativeState } from './nativeState.js';

const KEY_PATTERN = /^[\w.-]+$/;

export const AFTER_FIRST_UNLOCK = 0;

function validateKey(key) {
  if (!KEY_PATTERN.test(key)) throw new Error(`key (${key}) does not match ${KEY_PATTERN}`);
}

export async function getItemAsync(key) {
  validateKey(key);
  return getNativeState().secrets.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  validateKey(key);
  getNativeState().secrets.set(key, value);
}

export async function deleteItemAsync(key) {
  validateKey(key);
  getNativeState().secrets.delete(key);
}
