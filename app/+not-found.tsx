import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/features/session/session';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSession((state) => state.user !== null);

  return (
    <Screen>
      <EmptyState
        mood="concerned"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => router.dismissTo(isSignedIn ? '/' : '/sign-in'),
        }}
      />
    </Screen>
  );
}
