import type { ImageSource } from 'expo-image';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { zUuid } from '@/api/generated/zod.gen';
import { ChatFeed } from '@/components/chat/ChatFeed';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { ChatWelcome } from '@/components/chat/ChatWelcome';
import { Composer } from '@/components/chat/Composer';
import type { BookQuote } from '@/components/chat/ReplyCards';
import { PhotoViewer } from '@/components/photo/PhotoViewer';
import { ScanRow } from '@/components/scan/ScanRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { bookQuote } from '@/features/booking/startBooking';
import { openNewChat } from '@/features/chat/openNewChat';
import { useChat } from '@/features/chat/useChat';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { openScan } from '@/features/scan/scanNavigation';

const paramsSchema = z.object({
  id: zUuid,
  is_new: z.literal('true').optional(),
  scan_id: zUuid.optional(),
  text: z.string().optional(),
});

export default function ChatRoute() {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <ChatScreen key={params.id} {...params} /> : <Redirect href="/chats" />;
}

function ChatScreen({ id, is_new, scan_id, text }: z.infer<typeof paramsSchema>) {
  const { t } = useTranslation('chat');
  const isOffline = useIsOffline();
  const chat = useChat({ id, isNew: is_new !== undefined, scanId: scan_id });
  const { scan, items, messagesQuery } = chat;
  const [viewedImage, setViewedImage] = useState<ImageSource>();
  const hasMessages = items.length > 0;

  const handleBook = useCallback<BookQuote>(
    (quote, goodsDescription) => {
      const isScanUsable =
        scan?.status === 'done' && scan.destination_code === quote.destination_code;
      bookQuote(quote, undefined, isScanUsable ? { scanId: scan.id } : { goodsDescription });
    },
    [scan],
  );

  function renderPlaceholder() {
    if (chat.isLoaded) {
      return <ChatWelcome scan={scan} onAsk={isOffline ? undefined : chat.sendMessage} />;
    }
    if (!messagesQuery.error) return <ChatSkeleton />;
    return <ErrorState error={messagesQuery.error} onRetry={() => void messagesQuery.refetch()} />;
  }

  return (
    <Screen
      title={chat.title || t(chat.isLoaded && !hasMessages ? 'newChat' : 'title')}
      body="fixed"
      onBack={router.back}
      actions={
        hasMessages && <IconButton icon={SquarePen} label={t('newChat')} onPress={openNewChat} />
      }
      isFooterPlain
      footer={
        chat.isLoaded && (
          <Composer
            initialText={hasMessages ? '' : text}
            isOffline={isOffline}
            isReplying={chat.isReplying}
            onSend={chat.sendMessage}
            onViewImage={setViewedImage}
          />
        )
      }
    >
      {hasMessages ? (
        <ChatFeed
          items={items}
          query={messagesQuery}
          header={scan && <ScanRow scan={scan} onPress={() => openScan(scan.id)} />}
          onViewImage={setViewedImage}
          onBook={handleBook}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-4">
          {renderPlaceholder()}
        </ScrollView>
      )}
      <PhotoViewer source={viewedImage} onClose={() => setViewedImage(undefined)} />
    </Screen>
  );
}
