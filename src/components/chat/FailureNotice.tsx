import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLiveReplies } from '@/features/chat/replyStream';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { translateError } from '@/i18n/translateError';

interface FailureNoticeProps {
  chatId: string;
  errorCode: string | undefined;
  /** Aligns the notice with the user's own messages. */
  isAlignedRight?: boolean;
  onRetry: () => void;
  /** Further actions. */
  children?: ReactNode;
}

export function FailureNotice({
  chatId,
  errorCode = 'interrupted',
  isAlignedRight = false,
  onRetry,
  children,
}: FailureNoticeProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isReplying = useLiveReplies((replies) => replies[chatId] !== undefined);
  const message = translateError(errorCode);
  useAnnouncement(message);

  return (
    <View className={`gap-2 ${isAlignedRight ? 'items-end pl-9' : 'items-start'}`}>
      <Text
        role="alert"
        variant="caption"
        color="danger"
        className={isAlignedRight ? 'text-right' : ''}
      >
        {message}
      </Text>
      <View className="flex-row flex-wrap gap-4">
        {children}
        <Button
          variant="secondary"
          size="small"
          icon={RefreshCw}
          label={t('actions.retry')}
          isDisabled={isOffline || isReplying}
          onPress={onRetry}
        />
      </View>
    </View>
  );
}
