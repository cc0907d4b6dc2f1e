import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';

import { getLanguage } from '.';

/** Returns the current language, and renders the caller again when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}
