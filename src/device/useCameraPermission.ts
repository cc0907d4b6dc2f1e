import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

/** The camera permission, read again when the user returns from the system settings. */
export function useCameraPermission() {
  const { camera, system } = useServices();
  const [permission, setPermission] = useState(camera.getPermission);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setPermission(camera.getPermission());
    });
    return () => subscription.remove();
  }, [camera]);

  const requestPermission = useCallback(async () => {
    setPermission(await camera.requestPermission());
  }, [camera]);

  /** Asks first, because Android also reports `denied` after a prompt that was only dismissed. */
  async function recoverPermission(): Promise<void> {
    const nextPermission = await camera.requestPermission();
    setPermission(nextPermission);
    if (nextPermission === 'denied') await system.openSettings();
  }

  return { permission, requestPermission, recoverPermission };
}
