import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import type { Order } from '@/api/generated';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { playHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/Toast';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { useCancelOrder } from '@/features/orders/orderMutations';
import { translateError } from '@/i18n/translateError';

interface OrderActionsProps {
  order: Order;
  onRebook: () => void;
  onContact: () => void;
}

/** The footer of an order. Contact consultant replaces Cancel once the sender may not cancel. */
export function OrderActions({ order, onRebook, onContact }: OrderActionsProps) {
  const { t } = useTranslation(['orders', 'common']);
  const isOffline = useIsOffline();
  const cancellation = useCancelOrder(order);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const isRefused =
    cancellation.isError && toApiError(cancellation.error).code === 'order_not_cancellable';

  function openSheet() {
    cancellation.reset();
    setIsSheetOpen(true);
  }

  function confirmCancellation() {
    cancellation.mutate(undefined, {
      onSuccess() {
        closeSheet();
        showToast({ tone: 'success', message: t('cancel.done', { code: order.code }) });
      },
      onError: () => playHaptic('error'),
    });
  }

  function contactConsultant() {
    closeSheet();
    onContact();
  }

  const sheetContent = isRefused
    ? {
        title: t('cancel.refusedTitle'),
        message: translateError(cancellation.error),
        confirmLabel: t('contact'),
        onConfirm: contactConsultant,
        isDestructive: false,
      }
    : {
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.keep'),
        onConfirm: confirmCancellation,
        isLoading: cancellation.isPending,
        error: cancellation.error,
      };

  return (
    <>
      <ButtonRow>
        {order.can_cancel ? (
          <Button
            variant="secondary"
            label={t('cancel.action')}
            isDisabled={isOffline}
            onPress={openSheet}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('contactShort')}
            accessibilityLabel={t('contact')}
            onPress={onContact}
          />
        )}
        <Button icon={Repeat2} label={t('rebook')} onPress={onRebook} />
      </ButtonRow>
      <ConfirmSheet isOpen={isSheetOpen} onClose={closeSheet} {...sheetContent} />
    </>
  );
}
