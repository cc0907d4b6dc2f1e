import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import { OrderSkeleton } from '@/components/orders/OrderSkeleton';
import { OrderManager } from '@/components/staff/OrderManager';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useStaffOrder } from '@/features/staff/staffOrders';

/** The server's answers to a deleted order and to a malformed id. */
const MISSING_ORDER_CODES = ['not_found', 'validation_failed'];

export default function StaffOrderScreen() {
  const { t } = useTranslation(['staff', 'orders']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { order, error, refetch } = useStaffOrder(id);
  const retry = () => void refetch();
  const isMissing = error !== null && MISSING_ORDER_CODES.includes(toApiError(error).code);

  if (order && !isMissing) {
    return (
      <OrderManager
        key={order.id}
        order={order}
        onRefresh={refetch}
        formPlaceholder={
          error ? (
            <ErrorState isCompact error={error} onRetry={retry} />
          ) : (
            <SkeletonCards count={2} />
          )
        }
      />
    );
  }

  function renderPlaceholder() {
    if (!error) return <OrderSkeleton />;
    if (!isMissing) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        mood="concerned"
        title={t('orders:notFound.title')}
        message={t('order.missing')}
        action={{ label: t('order.showQueue'), onPress: () => router.dismissTo('/queue') }}
      />
    );
  }

  return (
    <Screen title={t('orders:detailTitle')} onBack={router.back}>
      {renderPlaceholder()}
    </Screen>
  );
}
