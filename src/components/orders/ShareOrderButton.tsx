import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api/generated';
import { PaperworkCard } from '@/components/paperwork/PaperworkCard';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';

import { TrackingLinkCard } from './TrackingLinkCard';

/** Opens the sheet with the tracking link and the paperwork. */
export function ShareOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={t('share.title')} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('share.title')}>
        <TrackingLinkCard order={order} />
        {order.status !== 'cancelled' && <PaperworkCard order={order} />}
      </Sheet>
    </>
  );
}
