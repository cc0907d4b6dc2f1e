import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toApiError } from '@/api/ApiError';
import { zUuid } from '@/api/generated/zod.gen';
import { OrderActions } from '@/components/orders/OrderActions';
import { OrderDetails } from '@/components/orders/OrderDetails';
import { OrderSkeleton } from '@/components/orders/OrderSkeleton';
import { ShareOrderButton } from '@/components/orders/ShareOrderButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { rebookOrder } from '@/features/booking/startBooking';
import { getOrderQuery } from '@/features/orders/orderQueries';

const paramsSchema = z.object({ id: zUuid.catch('') });

export default function OrderScreen() {
  const { t } = useTranslation('orders');
  const { id } = paramsSchema.parse(useLocalSearchParams());
  const { data: order, error, refetch } = useQuery({ ...getOrderQuery(id), enabled: id !== '' });

  function renderPlaceholder() {
    if (id === '' || (error && toApiError(error).code === 'not_found')) {
      return (
        <EmptyState
          mood="concerned"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/orders') }}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <OrderSkeleton />;
  }

  if (!order) {
    return (
      <Screen title={t('detailTitle')} onBack={router.back}>
        {renderPlaceholder()}
      </Screen>
    );
  }

  const openContact = () =>
    router.navigate({ pathname: '/contact', params: { order_code: order.code } });

  return (
    <Screen
      title={order.code}
      onBack={router.back}
      onRefresh={refetch}
      actions={<ShareOrderButton order={order} />}
      footer={
        <OrderActions order={order} onRebook={() => rebookOrder(order)} onContact={openContact} />
      }
    >
      <OrderDetails order={order} onOpenScan={(scanId) => router.navigate(`/scan/${scanId}`)} />
      {order.can_cancel && (
        <Button variant="secondary" icon={Headset} label={t('contact')} onPress={openContact} />
      )}
    </Screen>
  );
}
