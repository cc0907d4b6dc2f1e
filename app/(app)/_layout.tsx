import { Redirect, Stack } from 'expo-router';

import { showNotificationBanner } from '@/components/notifications/showNotificationBanner';
import { usePushRegistration } from '@/features/notifications/pushPermission';
import { useLiveUpdates } from '@/features/notifications/useLiveUpdates';
import { useCurrentUser } from '@/features/session/session';
import { useProfileSync } from '@/features/session/useProfileSync';
import { useOfflinePrefetch } from '@/features/startup/useOfflinePrefetch';

// A screen opened by a deep link has the tabs beneath it, so Back leads Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const user = useCurrentUser();
  const hasProfile = user.full_name !== '';
  useProfileSync();
  useOfflinePrefetch();
  usePushRegistration();
  useLiveUpdates(showNotificationBanner);

  return (
    <Stack
      screenOptions={{ headerShown: false }}
      // Stack.Protected guards only the routes that it lists; this covers a link to any other.
      screenLayout={({ route, children }) =>
        hasProfile || route.name === 'profile-setup' ? children : <Redirect href="/profile-setup" />
      }
    >
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={user.role === 'staff'}>
        <Stack.Screen name="staff" />
      </Stack.Protected>
    </Stack>
  );
}
