import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from './EmptyState';

/** The root error boundary's view. It renders outside the app's providers, so it uses none. */
export function CrashScreen({ retry }: { retry: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollView className="flex-1 bg-canvas" contentContainerClassName="grow px-4 py-16">
      <EmptyState
        mood="concerned"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), onPress: retry }}
      />
    </ScrollView>
  );
}
