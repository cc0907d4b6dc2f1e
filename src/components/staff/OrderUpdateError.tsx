import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { translateError } from '@/i18n/translateError';

interface OrderUpdateErrorProps {
  code: string | undefined;
  currentStatus: OrderStatus;
}

/** Explains a failed update. After a conflict it names the status that someone else has set. */
export function OrderUpdateError({ code, currentStatus }: OrderUpdateErrorProps) {
  const { t } = useTranslation(['staff', 'common']);
  if (!code) return null;
  const message =
    code === 'status_change_refused'
      ? t('order.conflict', { status: t(`common:status.${currentStatus}`) })
      : translateError(code);
  return <Banner tone="danger" message={message} />;
}
