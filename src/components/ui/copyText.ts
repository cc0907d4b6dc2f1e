import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/i18n';

import { showToast } from './Toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast({ message: i18n.t('orders:copied'), tone: 'success' });
}
