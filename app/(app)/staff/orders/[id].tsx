import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import { OrderSkeleton } from '@/components/orders/OrderSkeleton';
import { OrderManager } from '@/components/staff/OrderManager';
import { ErrorState } from '@/components/ui/ErrorState';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useStaffOrder } from '@/features/staff/staffOrders';

/** The server's answers to a deleted order and to a malformed id. */
const MISSING_ORDER_CODES = ['not_found', 'validation_failed'];

export default function StaffOrderScreen() {
  const { t } = useTranslation(['staff', 'orders']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { order, error, refetch } = useStaffOrder(id);
  const isMissing = error !== null && MISSING_ORDER_CODES.includes(toApiError(error).code);

  if (order && !isMissing) {
    return (
      <OrderManager
        key={order.id}
        order={order}
        onRefresh={refetch}
        formPlaceholder={
          error ? (
            <ErrorState isCompact error={error} onRetry={() => void refetch()} />
          ) : (
            <SkeletonCards count={2} />
          )
        }
      />
    );
  }

  return (
    <PendingScreen
      title={t('orders:detailTitle')}
      query={{ error, refetch }}
      skeleton={<OrderSkeleton />}
      notFound={
        isMissing && {
          title: t('orders:notFound.title'),
          message: t('order.missing'),
          action: { label: t('order.showQueue'), onPress: () => router.dismissTo('/queue') },
        }
      }
    />
  );
}
