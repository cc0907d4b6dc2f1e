import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { translateError } from '@/i18n/translateError';
import { spacing } from '@/theme/tokens';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { ListInsetContext } from './Screen';
import { SkeletonCards } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

/** The part of a TanStack Query result, plain or infinite, that the list reads. */
export interface ListQuery {
  isPending: boolean;
  isPaused: boolean;
  isFetching: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PaginatedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'onViewableItemsChanged'
> {
  query: ListQuery;
  items: readonly Item[];
  empty: ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
}

/** A virtualised list in a `Screen` with `body="list"`. Cached items take precedence over an error. */
export function PaginatedList<Item>({
  query,
  items,
  empty,
  header,
  skeleton = <SkeletonCards />,
  ...listProps
}: PaginatedListProps<Item>) {
  const bottomInset = useContext(ListInsetContext);
  // A paused query settles only after the connection returns, so its refresh does not wait.
  const refreshControl = useRefreshControl(() =>
    query.isPaused ? Promise.resolve() : query.refetch(),
  );
  const padding = {
    paddingHorizontal: spacing.screen,
    paddingBottom: bottomInset + spacing.screen,
  };

  function renderPlaceholder() {
    if (query.error || (query.isPending && query.isPaused)) {
      return <ErrorState error={query.error ?? 'offline'} onRetry={() => void query.refetch()} />;
    }
    return query.isPending ? skeleton : empty;
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  }

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ ...padding, flexGrow: 1, gap: spacing.gap }}
      >
        {header}
        {renderPlaceholder()}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the first row, which would hide an item inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListFooterComponent={<NextPageStatus query={query} onRetry={loadNextPage} />}
      {...listProps}
    />
  );
}

function RowGap() {
  return <View className="h-3" />;
}

export function NextPageStatus({ query, onRetry }: { query: ListQuery; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <View className="pt-3">
      {query.isFetchingNextPage ? (
        <SkeletonCards count={1} />
      ) : (
        <Banner
          tone="danger"
          message={translateError(query.error)}
          action={{ label: t('actions.retry'), onPress: onRetry }}
        />
      )}
    </View>
  );
}
