import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Language } from '@/api/generated';
import { zLanguage } from '@/api/generated/zod.gen';
import { queryClient } from '@/features/query/queryClient';
import { setLanguage } from '@/i18n';

const STORAGE_KEY = 'language';
const DEFAULT_LANGUAGE: Language = 'vi';

export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  setLanguage(zLanguage.safeParse(storedLanguage).data ?? DEFAULT_LANGUAGE);
}

/** The choice belongs to the device, so it outlives a sign-out. */
export async function changeLanguage(language: Language): Promise<void> {
  setLanguage(language);
  // The server writes notes and names in the request's language.
  void queryClient.invalidateQueries();
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
