import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { zLanguage } from '@/api/generated/zod.gen';
import type { Language } from '@/domain/language';
import { queryClient } from '@/features/query/queryClient';
import { setLanguage } from '@/i18n';

const STORAGE_KEY = 'language';
const DEFAULT_LANGUAGE: Language = 'vi';

const usePreferences = create<{ language: Language }>(() => ({ language: DEFAULT_LANGUAGE }));

async function applyLanguage(language: Language): Promise<void> {
  await setLanguage(language);
  usePreferences.setState({ language });
}

export function useLanguage(): Language {
  return usePreferences((state) => state.language);
}

export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  await applyLanguage(zLanguage.safeParse(storedLanguage).data ?? DEFAULT_LANGUAGE);
}

/** The choice belongs to the device, so it outlives a sign-out. */
export async function changeLanguage(language: Language): Promise<void> {
  await applyLanguage(language);
  // The server writes notes and names in the request's language.
  void queryClient.invalidateQueries();
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
