import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { removeFromOutbox, type OutboxMessage } from '@/features/chat/outbox';
import { sendOutboxMessage, useLiveReplies } from '@/features/chat/replyStream';

import { FailureNotice } from './FailureNotice';
import { QuestionBubble } from './QuestionBubble';

interface OutboxBubbleProps {
  message: OutboxMessage;
  onViewImage: (source: ImageSource) => void;
}

/** A message that is being sent, or that the server has not accepted. */
export function OutboxBubble({ message, onViewImage }: OutboxBubbleProps) {
  const { t } = useTranslation(['chat', 'common']);
  const isSending = useLiveReplies((replies) => replies[message.chatId]?.questionId === message.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <View className="gap-1.5">
      <QuestionBubble
        text={message.text}
        imagePaths={message.imagePaths}
        onViewImage={onViewImage}
      />
      {isSending ? (
        <Text variant="caption" color="textMuted" className="text-right">
          {t('question.sending')}
        </Text>
      ) : (
        <FailureNotice
          isAlignedRight
          chatId={message.chatId}
          errorCode={message.errorCode}
          onRetry={() => sendOutboxMessage(message)}
        >
          <Button
            variant="destructiveText"
            size="small"
            label={t('common:actions.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </FailureNotice>
      )}
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={() => removeFromOutbox(({ id }) => id === message.id)}
        title={t('question.deletion.title')}
        message={t('question.deletion.message')}
        confirmLabel={t('question.deletion.confirm')}
      />
    </View>
  );
}
