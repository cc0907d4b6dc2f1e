import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@/api/generated';
import { QueueCard } from '@/components/staff/QueueCard';
import { StaffMenu } from '@/components/staff/StaffMenu';
import { StatusCounts } from '@/components/staff/StatusCounts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DebouncedSearchField } from '@/components/ui/DebouncedSearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { PaginatedList } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { groupQueue, type QueueRow } from '@/domain/staff/queue';
import { useDestinations } from '@/features/destinations/useDestinations';
import { openStaffOrder } from '@/features/orders/orderNavigation';
import { refetchStaffOrders, useOrderCounts, useQueue } from '@/features/staff/staffOrders';
import { useCurrentTime } from '@/features/timers/useCurrentTime';

const getRowKey = (row: QueueRow) => (typeof row === 'string' ? row : row.id);
const getRowType = (row: QueueRow) => typeof row;

export default function QueueScreen() {
  const { t } = useTranslation(['staff', 'common', 'orders']);
  const [status, setStatus] = useState<OrderStatus>();
  const [searchText, setSearchText] = useState('');
  const query = useQueue({ status, searchText });
  const { data: counts } = useOrderCounts();
  const { data: destinations } = useDestinations();
  const nowMs = useCurrentTime();
  const orders = query.data ?? [];
  const isFiltered = status !== undefined || searchText !== '';

  function renderHeader() {
    if (status) {
      const clearButton = (
        <Button
          variant="text"
          size="small"
          label={t('queue.showAll')}
          onPress={() => setStatus(undefined)}
        />
      );
      return <SectionHeader title={t(`common:status.${status}`)} trailing={clearButton} />;
    }
    if (!destinations || destinations.some(({ is_served }) => is_served)) return undefined;
    return (
      <Banner
        tone="warning"
        message={t('queue.noRates')}
        action={{ label: t('queue.enterRates'), onPress: () => router.navigate('/staff/rates') }}
      />
    );
  }

  return (
    <Screen
      title={t('queue.title')}
      body="list"
      actions={<StaffMenu />}
      toolbar={
        <>
          <StatusCounts counts={counts} value={status} onChange={setStatus} />
          <DebouncedSearchField placeholder={t('queue.search')} onSearch={setSearchText} />
        </>
      }
    >
      <PaginatedList<QueueRow>
        // A new filter starts at the top of its list.
        key={`${status}:${searchText}`}
        query={{ ...query, refetch: refetchStaffOrders }}
        items={isFiltered ? orders : groupQueue(orders)}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        header={renderHeader()}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`queue.section.${item}`)} />
          ) : (
            <QueueCard order={item} nowMs={nowMs} onOpen={openStaffOrder} />
          )
        }
        empty={
          isFiltered ? (
            <EmptyState
              mood="thinking"
              title={t('orders:list.noMatchTitle')}
              message={t('orders:list.noMatchMessage')}
            />
          ) : (
            <EmptyState title={t('queue.emptyTitle')} message={t('queue.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}
