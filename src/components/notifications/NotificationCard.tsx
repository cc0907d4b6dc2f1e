import Bell from 'lucide-react-native/icons/bell';
import Inbox from 'lucide-react-native/icons/inbox';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/domain/format/formatDate';
import { useLanguage } from '@/i18n/useLanguage';

interface NotificationCardProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

function getIcon({ order_id, for_staff }: Notification) {
  if (!order_id) return Bell;
  return for_staff ? Inbox : Package;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const { title, body } = notification;
  const isUnread = !notification.read_at;
  const time = formatDateTime(notification.created_at, language);

  return (
    <Card
      onPress={() => onPress(notification)}
      accessibilityLabel={[isUnread && t('unread'), title, body, time].filter(Boolean).join('. ')}
      className="flex-row gap-3"
    >
      <IconTile icon={getIcon(notification)} tone={isUnread ? 'primary' : 'neutral'} />
      <View className="flex-1 gap-0.5">
        <Text weight={isUnread ? 'semibold' : 'regular'}>{title}</Text>
        <Text variant="caption" color={isUnread ? 'text' : 'textMuted'}>
          {body}
        </Text>
        <View className="flex-row items-center justify-between">
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
          {isUnread && <View className="size-2.5 rounded-full bg-primary" />}
        </View>
      </View>
    </Card>
  );
}
