import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api/generated';
import { ProhibitedBanner } from '@/components/customs/ProhibitedBanner';
import { AddressCard } from '@/components/orders/AddressCard';
import { FlaggedItems } from '@/components/orders/FlaggedItems';
import { GoodsCard } from '@/components/orders/GoodsCard';
import { OrderHero } from '@/components/orders/OrderHero';
import { OrderTimeline } from '@/components/orders/OrderTimeline';
import { ParcelCard } from '@/components/orders/ParcelCard';
import { PriceCard } from '@/components/orders/PriceCard';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { showToast } from '@/components/ui/Toast';
import { countVerdict } from '@/domain/customs/verdicts';
import { isAwaitingPickup } from '@/domain/orders/orderTimeline';
import { useOrderUpdateForm } from '@/features/staff/useOrderUpdateForm';

import { CustomerCard } from './CustomerCard';
import { LinkedScan } from './LinkedScan';
import { OrderCancellation } from './OrderCancellation';
import { OrderUpdateActions } from './OrderUpdateActions';
import { OrderUpdateFields } from './OrderUpdateFields';
import { PaperworkButton } from './PaperworkButton';

interface OrderManagerProps {
  order: Order;
  /** Replaces the form while `order` has no `staff_details`. */
  formPlaceholder: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** The screen on which a consultant reviews and updates an order. */
export function OrderManager({ order, formPlaceholder, onRefresh }: OrderManagerProps) {
  const { t } = useTranslation(['staff', 'orders']);
  const update = useOrderUpdateForm(order, ({ code }) => {
    playHaptic('success');
    showToast({ tone: 'success', message: t('order.saved', { code }) });
  });
  const { status, staff_details: details } = order;

  return (
    <Screen
      title={order.code}
      onBack={router.back}
      onRefresh={onRefresh}
      actions={status !== 'cancelled' && <PaperworkButton order={order} />}
      footer={details && <OrderUpdateActions status={status} update={update} />}
    >
      <OrderHero order={order} />
      {isAwaitingPickup(status) && (
        <ProhibitedBanner
          count={countVerdict(order.flagged_items, 'prohibited')}
          countryCode={order.receiver.country_code}
          message={t('order.prohibited')}
        />
      )}
      <CustomerCard order={order} />
      {details ? <OrderUpdateFields order={order} update={update} /> : formPlaceholder}
      <FlaggedItems order={order} />
      {details?.scan && <LinkedScan scan={details.scan} />}
      <SectionHeader title={t('orders:parcel.title')} />
      <ParcelCard parcel={order} />
      <GoodsCard description={order.goods_description} declaration={order.declaration} />
      {order.confirmed_vnd !== undefined && <PriceCard order={order} />}
      <SectionHeader title={t('orders:address.title')} />
      <AddressCard sender={order.sender} receiver={order.receiver} />
      <SectionHeader title={t('order.timeline')} />
      <OrderTimeline events={order.events} />
      <OrderCancellation
        order={order}
        getDraftNote={() => update.form.getValues('note')}
        onCancelled={() => update.form.reset()}
      />
      <DiscardGuard isActive={update.hasChanges} />
    </Screen>
  );
}
