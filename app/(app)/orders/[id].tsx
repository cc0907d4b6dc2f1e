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
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { rebookOrder } from '@/features/booking/startBooking';
import { getOrderQuery } from '@/features/orders/orderQueries';
import { openScan } from '@/features/scan/scanNavigation';

const paramsSchema = z.object({ id: zUuid.catch('') });

export default function OrderScreen() {
  const { t } = useTranslation('orders');
  const { id } = paramsSchema.parse(useLocalSearchParams());
  const { data: order, error, refetch } = useQuery({ ...getOrderQuery(id), enabled: id !== '' });

  if (!order) {
    const isMissing = id === '' || (error !== null && toApiError(error).code === 'not_found');
    return (
      <PendingScreen
        title={t('detailTitle')}
        query={{ error, refetch }}
        skeleton={<OrderSkeleton />}
        notFound={
          isMissing && {
            title: t('notFound.title'),
            message: t('notFound.message'),
            action: { label: t('notFound.action'), onPress: () => router.dismissTo('/orders') },
          }
        }
      />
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
      <OrderDetails order={order} onOpenScan={openScan} />
      {order.can_cancel && (
        <Button variant="secondary" icon={Headset} label={t('contact')} onPress={openContact} />
      )}
    </Screen>
  );
}
