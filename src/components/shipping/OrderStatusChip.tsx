import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@/api/generated';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Tone } from '@/theme/tones';

const TONES: Record<OrderStatus, Tone> = {
  submitted: 'primary',
  reviewing: 'warning',
  confirmed: 'primary',
  picked_up: 'primary',
  in_transit: 'primary',
  customs: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
};

export function OrderStatusChip({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`status.${status}`)} tone={TONES[status]} />;
}
