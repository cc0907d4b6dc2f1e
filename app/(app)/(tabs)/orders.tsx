import type { ViewToken } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order, OrderStatus } from '@/api/generated';
import { NoOrders } from '@/components/orders/NoOrders';
import { OrderCard } from '@/components/orders/OrderCard';
import { OrderListSkeleton } from '@/components/orders/OrderListSkeleton';
import { StatusFilterChips } from '@/components/orders/StatusFilterChips';
import { DebouncedSearchField } from '@/components/ui/DebouncedSearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PaginatedList } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { openBooking } from '@/features/booking/startBooking';
import { openOrder } from '@/features/orders/orderNavigation';
import { setLastVisibleOrderIndex } from '@/features/orders/orderQueries';
import { useOrderList } from '@/features/orders/useOrderList';

const getOrderId = (order: Order) => order.id;
const renderOrder = ({ item }: { item: Order }) => <OrderCard order={item} onOpen={openOrder} />;
const reportVisibleOrders = ({ viewableItems }: { viewableItems: ViewToken<Order>[] }) =>
  setLastVisibleOrderIndex(viewableItems.at(-1)?.index ?? 0);

export default function OrdersScreen() {
  const { t } = useTranslation(['orders', 'common']);
  const [status, setStatus] = useState<OrderStatus>();
  const [searchText, setSearchText] = useState('');
  const { query, orders } = useOrderList({ status, searchText });
  const isFiltered = status !== undefined || searchText !== '';
  const hasNoOrders = !isFiltered && query.data?.length === 0;

  return (
    <Screen
      title={t('common:tabs.orders')}
      body="list"
      actions={!hasNoOrders && <IconButton icon={Plus} label={t('book')} onPress={openBooking} />}
      toolbar={
        !hasNoOrders && (
          <>
            <DebouncedSearchField placeholder={t('list.search')} onSearch={setSearchText} />
            <StatusFilterChips value={status} onChange={setStatus} />
          </>
        )
      }
    >
      <PaginatedList
        // A new filter starts at the top of its list.
        key={`${status}:${searchText}`}
        query={query}
        items={orders}
        keyExtractor={getOrderId}
        renderItem={renderOrder}
        onViewableItemsChanged={reportVisibleOrders}
        skeleton={<OrderListSkeleton />}
        empty={
          isFiltered ? (
            <EmptyState
              mood="thinking"
              title={t('list.noMatchTitle')}
              message={t('list.noMatchMessage')}
            />
          ) : (
            <NoOrders onBook={openBooking} />
          )
        }
      />
    </Screen>
  );
}
