import { useEffect } from 'react';
import { useDevice } from '../../store/deviceContext.js';
import { useIsMicrophoneDeniedQuery } from '../../store/recorder.js';

/** Reads the permission again when the user returns from the system's Settings. */
export function useMicrophonePermission() {
  const { lifecycle } = useDevice();
  const { data: isDenied = false, refetch } = useIsMicrophoneDeniedQuery();
  useEffect(() => lifecycle.subscribe(refetch), [lifecycle, refetch]);
  return { isDenied, refreshPermission: refetch };
}
