import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Order } from '@/api/generated';
import { NoOrders } from '@/components/orders/NoOrders';
import { OrderSummarySkeleton } from '@/components/orders/OrderListSkeleton';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import type { ListQuery } from '@/components/ui/PaginatedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonGroup } from '@/components/ui/Skeleton';

const RECENT_ORDER_COUNT = 3;

interface RecentOrdersProps {
  query: ListQuery & { data?: Order[] };
  /** Newest first. */
  orders: Order[];
  onOpen: (order: Order) => void;
  onSeeAll: () => void;
  onBook: () => void;
}

export function RecentOrders({ query, orders, onOpen, onSeeAll, onBook }: RecentOrdersProps) {
  const { t } = useTranslation('home');
  const hasOrders = orders.length > 0;

  function renderPlaceholder() {
    if (query.isPending) return <RecentOrdersSkeleton />;
    return (
      <Card>
        {query.data ? (
          <NoOrders isCompact onBook={onBook} />
        ) : (
          <ErrorState isCompact error={query.error} onRetry={() => void query.refetch()} />
        )}
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('recent')}
        trailing={
          hasOrders && <Button variant="text" size="small" label={t('seeAll')} onPress={onSeeAll} />
        }
      />
      {hasOrders ? (
        <ListCard>
          {orders.slice(0, RECENT_ORDER_COUNT).map((order) => (
            <Pressable
              key={order.id}
              role="button"
              onPress={() => onOpen(order)}
              className="py-3 active:opacity-60"
            >
              <OrderSummary order={order} />
            </Pressable>
          ))}
        </ListCard>
      ) : (
        renderPlaceholder()
      )}
    </>
  );
}

function RecentOrdersSkeleton() {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: RECENT_ORDER_COUNT }, (_, index) => (
          <View key={index} className="py-4">
            <OrderSummarySkeleton />
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
