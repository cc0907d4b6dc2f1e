import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast({ message: i18n.t('orders:copied'), tone: 'success' });
}
