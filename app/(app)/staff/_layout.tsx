import { Stack } from 'expo-router';

/** The parent layout admits only staff to this directory. */
export default function StaffLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
