import { addNativeListener, getNativeState } from './nativeState.js';

export const NetworkStateType = {
  NONE: 'NONE',
  CELLULAR: 'CELLULAR',
  WIFI: 'WIFI',
  ETHERNET: 'ETHERNET',
};

function getNetworkState() {
  const type = getNativeState().networkType;
  const isConnected = type !== NetworkStateType.NONE;
  return { type, isConnected, isInternetReachable: isConnected };
}

export const getNetworkStateAsync = async () => getNetworkState();

export function addNetworkStateListener(listener) {
  return addNativeListener('network', () => listener(getNetworkState()));
}
