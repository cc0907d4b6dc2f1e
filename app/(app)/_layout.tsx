import { Stack } from 'expo-router';

import { useCurrentUser } from '@/features/session/session';
import { useProfileSync } from '@/features/session/useProfileSync';

// A screen opened by a deep link has the tabs beneath it, so Back leads Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const user = useCurrentUser();
  const hasProfile = user.full_name !== '';
  useProfileSync();

  return (
    <Stack screenOptions={{ headerShown: false }}>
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
