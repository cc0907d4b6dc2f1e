import type { ImageSource } from 'expo-image';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { Appear } from '@/components/ui/Appear';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NextPageStatus, type ListQuery } from '@/components/ui/PaginatedList';
import type { FeedItem } from '@/features/chat/useChat';
import { spacing } from '@/theme/tokens';

import { OutboxBubble } from './OutboxBubble';
import { QuestionBubble } from './QuestionBubble';
import { ReplyBubble } from './ReplyBubble';
import type { BookQuote } from './ReplyCards';

/** Within this distance of the newest message, the feed follows what arrives. */
const FOLLOW_DISTANCE = 80;
/** Anchoring past the newest message keeps the history still while that message grows. */
const HISTORY_ANCHOR = { minIndexForVisible: 1 };
/** The list is inverted, so `flex-end` places a short chat at the top. */
const CONTENT_STYLE = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  paddingHorizontal: spacing.screen,
} as const;

interface ChatFeedProps {
  /** Newest first. */
  items: FeedItem[];
  query: ListQuery;
  /** Shown above the first message. */
  header?: ReactElement;
  onViewImage: (source: ImageSource) => void;
  onBook: BookQuote;
}

export function ChatFeed({ items, query, header, onViewImage, onBook }: ChatFeedProps) {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlatList<FeedItem>>(null);
  const newestItem = items[0];
  const isOutboxNewest = newestItem !== undefined && 'chatId' in newestItem;
  const revision = newestItem && 'status' in newestItem ? newestItem.id + newestItem.status : '';
  // The revision at which the user scrolled into the history; undefined at the newest message.
  const [seenRevision, setSeenRevision] = useState<string>();
  const isInHistory = seenRevision !== undefined;

  const scrollToNewest = useCallback(() => listRef.current?.scrollToOffset({ offset: 0 }), []);
  useEffect(() => {
    if (isOutboxNewest) scrollToNewest();
  }, [isOutboxNewest, newestItem?.id, scrollToNewest]);

  const renderItem = useCallback<ListRenderItem<FeedItem>>(
    ({ item }) => (
      <View className="py-1.5">
        {'chatId' in item ? (
          <OutboxBubble message={item} onViewImage={onViewImage} />
        ) : item.role === 'user' ? (
          <QuestionBubble
            text={item.text}
            imagePaths={item.image_paths}
            onViewImage={onViewImage}
          />
        ) : (
          <ReplyBubble reply={item} onBook={onBook} />
        )}
      </View>
    ),
    [onViewImage, onBook],
  );

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="chat-feed"
        inverted
        data={items}
        renderItem={renderItem}
        windowSize={7}
        // Android clips by default, which disables text selection in the rows.
        removeClippedSubviews={false}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={isInHistory ? HISTORY_ANCHOR : undefined}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          const isFollowing = nativeEvent.contentOffset.y < FOLLOW_DISTANCE;
          setSeenRevision((current) => (isFollowing ? undefined : (current ?? revision)));
        }}
        onEndReached={loadOlderMessages}
        ListFooterComponent={
          <View className="pb-1.5">
            {query.hasNextPage ? (
              <NextPageStatus query={query} onRetry={loadOlderMessages} />
            ) : (
              header
            )}
          </View>
        }
      />
      {isInHistory && (
        <View className="absolute bottom-2 self-center">
          <Appear effect="zoom">
            <View className="rounded-full border-2 border-canvas bg-canvas">
              {seenRevision === revision ? (
                <IconButton
                  variant="primary"
                  icon={ArrowDown}
                  label={t('feed.scrollToNewest')}
                  onPress={scrollToNewest}
                />
              ) : (
                <Button
                  size="small"
                  icon={ArrowDown}
                  label={t('feed.newMessage')}
                  onPress={scrollToNewest}
                />
              )}
            </View>
          </Appear>
        </View>
      )}
    </View>
  );
}
