import { useSyncNowMutation } from '../store/syncStatus.js';

/** Returns the props that make a List synchronize when it is pulled down. */
export function usePullToSync() {
  const [syncNow, { isLoading }] = useSyncNowMutation();
  return { refreshing: isLoading, onRefresh: () => syncNow() };
}
