import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

// `isInternetReachable` is ignored, because a firm's server may be on the site's own network.
function mapNetworkState({ isConnected, type }) {
  const isWifi = type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  return { isConnected: Boolean(isConnected), isWifi };
}

export const network = {
  getState: async () => mapNetworkState(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(mapNetworkState(state)));
    return () => subscription.remove();
  },
};
