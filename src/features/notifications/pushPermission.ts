import { createUserStore } from '@/features/session/createUserStore';

/** `denied` also covers a build that cannot receive pushes. */
type PushPermission = 'unknown' | 'granted' | 'denied';

const usePushStore = createUserStore<{ permission: PushPermission }>({ permission: 'unknown' });

export function usePushPermission(): PushPermission {
  return usePushStore((state) => state.permission);
}
