import { useTranslation } from 'react-i18next';

import type { Order } from '@/api/generated';
import { CheckedItemCard } from '@/components/customs/CheckedItemCard';
import { SectionHeader } from '@/components/ui/SectionHeader';

/** Renders nothing for an order without restricted or prohibited items. */
export function FlaggedItems({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  if (order.flagged_items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('flagged')} />
      {order.flagged_items.map((item, index) => (
        <CheckedItemCard key={index} item={item} />
      ))}
    </>
  );
}
