import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { SkeletonCards } from './Skeleton';

interface PendingScreenProps {
  title: string;
  query: { error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactElement;
  /** Set when the record does not exist. It takes precedence over `query.error`. */
  notFound?: false | Pick<ComponentProps<typeof EmptyState>, 'title' | 'message' | 'action'>;
}

/** The loading, error or not-found state of a screen whose query has no data. */
export function PendingScreen({
  title,
  query,
  skeleton = <SkeletonCards />,
  notFound,
}: PendingScreenProps) {
  function renderState() {
    if (notFound) return <EmptyState mood="concerned" {...notFound} />;
    if (!query.error) return skeleton;
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }

  return (
    <Screen title={title} onBack={router.back}>
      {renderState()}
    </Screen>
  );
}
