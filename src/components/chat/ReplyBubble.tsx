import Info from 'lucide-react-native/icons/info';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Mascot, type MascotMood } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { closeBoldMarker, toPlainText } from '@/domain/chat/markdown';
import { requestReply, useLiveReplies } from '@/features/chat/replyStream';

import { FailureNotice } from './FailureNotice';
import { Markdown } from './Markdown';
import { type BookQuote, ReplyCards } from './ReplyCards';
import { ThinkingIndicator } from './ThinkingIndicator';

const MASCOT_MOODS: Record<Message['status'], MascotMood> = {
  sending: 'thinking',
  streaming: 'thinking',
  done: 'idle',
  failed: 'concerned',
};

interface ReplyBubbleProps {
  reply: Message;
  onBook: BookQuote;
}

export const ReplyBubble = memo(function ReplyBubble({ reply, onBook }: ReplyBubbleProps) {
  const { t } = useTranslation('chat');
  const liveReply = useLiveReplies(({ [reply.chat_id]: candidate }) =>
    reply.status !== 'done' && candidate?.questionId === reply.reply_to_id ? candidate : undefined,
  );
  const { text, cards } = liveReply ?? reply;
  const status = liveReply ? 'streaming' : reply.status;
  const isStreaming = status === 'streaming';
  const hasContent = text !== '' || cards.length > 0;
  const hasBubble = hasContent || isStreaming;

  // Only a reply that completes on screen is announced, not the history.
  const [hasStreamed, setHasStreamed] = useState(false);
  if (isStreaming && !hasStreamed) setHasStreamed(true);
  useAnnouncement(
    hasStreamed && status === 'done' ? t('reply.spoken', { text: toPlainText(text) }) : undefined,
  );

  return (
    <View className="flex-row gap-1.5">
      <View className={hasBubble ? 'pt-2' : ''}>
        <Mascot size={34} mood={MASCOT_MOODS[status]} isStatic={!isStreaming} />
      </View>
      <View className="flex-1 gap-2">
        {hasBubble && (
          <View
            className={`gap-2 rounded-[18px] rounded-tl-md border border-border bg-surface px-3.5 py-2.5 ${hasContent ? '' : 'self-start'}`}
          >
            {text ? <Markdown text={status === 'done' ? text : closeBoldMarker(text)} /> : null}
            {hasContent ? <ReferenceFooter /> : <ThinkingIndicator />}
          </View>
        )}
        {cards.length > 0 && <ReplyCards cards={cards} onBook={onBook} />}
        {status === 'failed' && (
          <FailureNotice
            chatId={reply.chat_id}
            errorCode={reply.error_code}
            onRetry={() => requestReply(reply)}
          />
        )}
      </View>
    </View>
  );
});

function ReferenceFooter() {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Info} color="textMuted" size={14} />
      <Text variant="badge" weight="regular" color="textMuted" className="flex-1">
        {t('reply.referenceOnly')}
      </Text>
    </View>
  );
}
