import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../../../store/deviceContext.js';
import { selectPreferences } from '../../../store/preferences.js';

/** True while uploads are limited to Wi-Fi, and the phone is on another network. */
export function useNeedsWifi() {
  const { network } = useDevice();
  const isWifiOnly = useSelector((state) => selectPreferences(state).isWifiOnly);
  const [isWifi, setIsWifi] = useState(true);

  useEffect(() => {
    const handleState = (state) => setIsWifi(state.isWifi);
    network.getState().then(handleState);
    return network.subscribe(handleState);
  }, [network]);

  return isWifiOnly && !isWifi;
}
