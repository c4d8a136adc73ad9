import { AppState } from 'react-native';

export const lifecycle = {
  /** Calls `listener(isActive)` when the app enters or leaves the foreground. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
