import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatListTime } from '@/domain/format/formatDate';
import type { ListedChat } from '@/features/chat/useChatList';
import { useLanguage } from '@/i18n/useLanguage';

export function ChatSummary({ chat }: { chat: ListedChat }) {
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const preview = chat.hasUnsentMessage ? t('list.unsent') : chat.preview;

  return (
    <View className="flex-row gap-3">
      <IconTile
        icon={chat.scan_id ? ScanLine : MessageCircle}
        tone={chat.scan_id ? 'success' : 'primary'}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text weight="semibold" numberOfLines={2} className="flex-1">
            {chat.title || t('untitled')}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatListTime(chat.updated_at, language)}
          </Text>
        </View>
        {preview ? (
          <Text
            variant="caption"
            color={chat.hasUnsentMessage ? 'danger' : 'textMuted'}
            numberOfLines={1}
          >
            {preview}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
