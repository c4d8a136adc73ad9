import { addNativeListener, getNativeState, hasNativeState } from './nativeState.js';

// NativeWind reads and subscribes to the app state on import, before any phone exists.
export default {
  get currentState() {
    return hasNativeState() ? getNativeState().appState : 'active';
  },
  addEventListener(eventName, listener) {
    if (eventName !== 'change' || !hasNativeState()) return { remove() {} };
    return addNativeListener('appState', listener);
  },
};
