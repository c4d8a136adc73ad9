import { getNativeState } from './nativeState.js';

export default {
  getItem: async (key) => getNativeState().preferences.get(key) ?? null,
  async setItem(key, value) {
    getNativeState().preferences.set(key, value);
  },
  async removeItem(key) {
    getNativeState().preferences.delete(key);
  },
};
