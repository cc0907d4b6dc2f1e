import { router } from 'expo-router';

import { ErrorState } from '@/components/ui/ErrorState';
import type { ListQuery } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';

/** Stands in for a screen whose query has no data yet. */
export function PendingScreen({ title, query }: { title: string; query: ListQuery }) {
  return (
    <Screen title={title} onBack={router.back}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}
