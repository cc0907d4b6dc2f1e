import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api/generated';
import { ContactsStep } from '@/components/booking/ContactsStep';
import { DestinationStep } from '@/components/booking/DestinationStep';
import { GoodsStep } from '@/components/booking/GoodsStep';
import { OrderCelebration } from '@/components/booking/OrderCelebration';
import { QuoteStep } from '@/components/booking/QuoteStep';
import { ReplaceDraftSheet } from '@/components/booking/ReplaceDraftSheet';
import { ReviewStep } from '@/components/booking/ReviewStep';
import { playHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/Toast';
import { createDraft, setDraft, useDraftStore } from '@/features/booking/draftStore';
import type { ConfirmCallbacks } from '@/features/booking/useConfirmBooking';
import { openOrder } from '@/features/orders/orderNavigation';
import { translateError } from '@/i18n/translateError';

const STEP_VIEWS = {
  destination: DestinationStep,
  quote: QuoteStep,
  contacts: ContactsStep,
  goods: GoodsStep,
  review: ReviewStep,
};

/** Back from the order leads to the tabs, past the scan and the quote that it came from. */
function leaveToOrder(orderId: string): void {
  router.dismissAll();
  openOrder({ id: orderId });
}

export default function BookingScreen() {
  const { t } = useTranslation('booking');
  const stepKey = useDraftStore(({ draft }) => `${draft?.orderId}:${draft?.step}`);
  const [createdOrder, setCreatedOrder] = useState<Order>();

  // A deep link arrives without a draft.
  useEffect(() => {
    if (!useDraftStore.getState().draft) setDraft(createDraft());
  }, []);

  function celebrateOrder(order: Order) {
    playHaptic('success');
    showToast({ message: t('created.toast', { code: order.code }) });
    setCreatedOrder(order);
  }

  function openExistingOrder(orderId: string) {
    showToast({ tone: 'danger', message: translateError('order_id_conflict') });
    leaveToOrder(orderId);
  }

  if (createdOrder) {
    return (
      <OrderCelebration
        orderCode={createdOrder.code}
        onFinish={() => leaveToOrder(createdOrder.id)}
      />
    );
  }
  return (
    <>
      <CurrentStep key={stepKey} onCreated={celebrateOrder} onConflict={openExistingOrder} />
      <ReplaceDraftSheet />
    </>
  );
}

function CurrentStep(callbacks: ConfirmCallbacks) {
  const [initialDraft] = useState(() => useDraftStore.getState().draft);
  if (!initialDraft) return null;
  const StepView = STEP_VIEWS[initialDraft.step];
  return <StepView initialDraft={initialDraft} {...callbacks} />;
}
