import { useQuery } from '@tanstack/react-query';

import { getProfile, setLanguage } from '@/api/generated';
import { transientQueryOptions } from '@/features/query/queryClient';
import { useLanguage } from '@/i18n/useLanguage';

import { PROFILE_QUERY_KEY, updateSessionUser } from './session';

/**
 * Refreshes the stored user at launch, on foreground and on reconnect, so that a role change
 * applies. Also sends the app's language, in which the server writes pushes and mail.
 */
export function useProfileSync(): void {
  const language = useLanguage();
  useQuery({
    ...transientQueryOptions,
    queryKey: [...PROFILE_QUERY_KEY, language],
    async queryFn({ signal }) {
      let { data: user } = await getProfile({ signal });
      if (user.language !== language) {
        ({ data: user } = await setLanguage({ body: { language }, signal }));
      }
      void updateSessionUser(user);
      return user;
    },
  });
}
