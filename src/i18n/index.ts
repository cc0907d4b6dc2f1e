import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/generated';

import { en } from './en';
import { vi } from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof vi;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { vi, en },
  lng: 'vi',
  fallbackLng: 'vi',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'vi';
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}
