import { createContext, useContext, useSyncExternalStore } from 'react';

/** The recording and its commands. Null where the minutes have no recording. */
export const PlaybackContext = createContext(null);

/** `{ key, segments }` of the line whose words are shown, or null. */
export const SourceContext = createContext(null);

export const getSourceKey = (segmentIds) => segmentIds.join();

export function usePlayback() {
  return useContext(PlaybackContext);
}

/** The position changes five times a second, so `selector` returns only what a component shows. */
export function usePlaybackState(selector) {
  const { subscribe, getState } = usePlayback();
  return useSyncExternalStore(subscribe, () => selector(getState()));
}
