import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { setPushToken } from '@/api/generated';
import { useServices } from '@/device/services';
import { transientQueryOptions } from '@/features/query/queryClient';
import { createUserStore } from '@/features/session/createUserStore';

/** `denied` also covers a build that cannot receive pushes. */
type PushPermission = 'unknown' | 'granted' | 'denied';

const usePushStore = createUserStore<{ permission: PushPermission }>({ permission: 'unknown' });

export function usePushPermission(): PushPermission {
  return usePushStore((state) => state.permission);
}

/**
 * Attaches this device's push token to the session. As a query it repeats on foreground and on
 * reconnect, which picks up a permission changed in the system settings and a rotated token.
 */
export function usePushRegistration(): void {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  useQuery({
    ...transientQueryOptions,
    queryKey: ['push-registration'],
    async queryFn({ signal }) {
      const pushToken = await push.register(t('channelName'));
      usePushStore.setState({ permission: pushToken ? 'granted' : 'denied' });
      if (pushToken) await setPushToken({ body: pushToken, signal });
      return pushToken;
    },
  });
}
