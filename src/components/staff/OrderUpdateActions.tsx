import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderStatus } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/features/connectivity/connectivity';
import type { OrderUpdateForm } from '@/features/staff/useOrderUpdateForm';
import { useDebouncedValue } from '@/features/timers/useDebouncedValue';

import { OrderUpdateError } from './OrderUpdateError';

/** A status change cannot be undone, so the second tap of a double tap must not make another. */
const STATUS_COOLDOWN_MS = 800;

interface OrderUpdateActionsProps {
  status: OrderStatus;
  update: OrderUpdateForm;
}

export function OrderUpdateActions({ status, update }: OrderUpdateActionsProps) {
  const { t } = useTranslation(['staff', 'common']);
  const isOffline = useIsOffline();
  const isInCooldown = useDebouncedValue(status, STATUS_COOLDOWN_MS) !== status;
  const { targetStatus, hasChanges, isSubmitting, save } = update;

  function getLabel(): string {
    if (isInCooldown) return t(`common:status.${status}`);
    if (!targetStatus) return t('order.save');
    return t('order.advance', { status: t(`common:status.${targetStatus}`) });
  }

  return (
    <>
      <OrderUpdateError code={update.formErrorCode} currentStatus={status} />
      <View className="flex-row flex-wrap gap-2">
        {targetStatus && hasChanges && (
          <Button
            variant="secondary"
            className="grow"
            label={t('order.saveOnly')}
            accessibilityLabel={t('order.saveOnlyLabel')}
            isDisabled={isOffline || isSubmitting}
            onPress={() => save()}
          />
        )}
        <Button
          className="max-w-full grow"
          label={getLabel()}
          icon={isInCooldown ? Check : undefined}
          isLoading={isSubmitting}
          isDisabled={isOffline || isInCooldown || !(targetStatus ?? hasChanges)}
          onPress={() => save(targetStatus)}
        />
      </View>
    </>
  );
}
