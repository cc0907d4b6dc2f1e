import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useServices } from '@/device/services';
import { startConnectivityMonitor } from '@/features/connectivity/connectivity';
import { restoreLanguage } from '@/features/preferences/language';
import { initializeSession, useSession } from '@/features/session/session';
import { fontAssets } from '@/theme/fonts';

/** Loads what the first screen needs, all from the device. Returns true when it can render. */
export function useAppStartup(): boolean {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);
  const isSessionRestored = useSession((state) => state.isRestored);

  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => initializeSession(services), [services]);
  useEffect(() => {
    void restoreLanguage().then(() => setIsLanguageRestored(true));
  }, []);

  return (areFontsLoaded || fontError !== null) && isLanguageRestored && isSessionRestored;
}
