import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { createUserStore } from '@/features/session/createUserStore';

const useEmailStore = createUserStore({ email: '' });

export function saveEmailDraft(email: string): void {
  useEmailStore.setState({ email });
}

/** Fills a signed-out form with the address last typed on any of them, whenever it gains focus. */
export function useEmailDraft(form: { setValue(name: 'email', email: string): void }): void {
  useFocusEffect(useCallback(() => form.setValue('email', useEmailStore.getState().email), [form]));
}
