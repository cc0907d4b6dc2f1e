import '../global.css';
import '@/theme/registerClassNames';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CrashScreen } from '@/components/ui/CrashScreen';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { SheetUnderlay } from '@/components/ui/SheetUnderlay';
import { ToastHost } from '@/components/ui/Toast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { probeServer, useIsOffline } from '@/features/connectivity/connectivity';
import { queryClient } from '@/features/query/queryClient';
import { useSession } from '@/features/session/session';
import { useAppStartup } from '@/features/startup/useAppStartup';
import { useNavigationTheme } from '@/theme/navigationTheme';

void SplashScreen.preventAutoHideAsync();

const offlineBanner = <OfflineBanner onRetry={probeServer} />;

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <CrashScreen retry={retry} />;
}

export default function RootLayout() {
  const { t } = useTranslation();
  const isReady = useAppStartup();
  const isSignedIn = useSession((state) => state.user !== null);
  const isOffline = useIsOffline();
  const theme = useNavigationTheme();
  // Every mounted screen renders the banner, so the announcement is made here, once.
  useAnnouncement(isOffline ? t('offline.title') : undefined);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The navigator mounts after the session is restored, so its guards keep a deep link.
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={theme}>
          <KeyboardProvider>
            <BottomSheetModalProvider>
              <ScreenBannerContext value={isOffline ? offlineBanner : null}>
                <SheetUnderlay>
                  <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
                    <Stack.Protected guard={isSignedIn}>
                      <Stack.Screen name="(app)" />
                    </Stack.Protected>
                    <Stack.Protected guard={!isSignedIn}>
                      <Stack.Screen name="(auth)" />
                    </Stack.Protected>
                  </Stack>
                </SheetUnderlay>
              </ScreenBannerContext>
            </BottomSheetModalProvider>
            <ToastHost />
            <StatusBar style="auto" />
          </KeyboardProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
