import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { NotificationCard } from '@/components/notifications/NotificationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PaginatedList } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useIsOffline } from '@/features/connectivity/connectivity';
import {
  MAX_UNREAD_COUNT,
  markRead,
  useInbox,
  useUnreadCount,
} from '@/features/notifications/inbox';
import { openNotification } from '@/features/notifications/openNotification';
import { translateError } from '@/i18n/translateError';

export default function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const inbox = useInbox();
  const unreadCount = useUnreadCount();
  const isOffline = useIsOffline();
  const markAllRead = useMutation({
    mutationFn: () => markRead(),
    onError: (error) => showToast({ tone: 'danger', message: translateError(error) }),
  });
  const total = unreadCount < MAX_UNREAD_COUNT ? `${unreadCount}` : `${MAX_UNREAD_COUNT - 1}+`;

  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadTotal', { total }) : undefined}
      body="list"
      onBack={router.back}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            isDisabled={isOffline || markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        )
      }
    >
      <PaginatedList
        query={inbox}
        items={inbox.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={openNotification} />
        )}
        empty={
          <EmptyState
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.dismissTo('/orders') }}
          />
        }
      />
    </Screen>
  );
}
