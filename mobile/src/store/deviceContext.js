import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Returns the `device` that the entry file passed to `createApp`. */
export function useDevice() {
  return useContext(DeviceContext);
}
