import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api/generated';
import { PaperworkCard } from '@/components/paperwork/PaperworkCard';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';

export function PaperworkButton({ order }: { order: Order }) {
  const { t } = useTranslation('staff');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Printer} label={t('order.paperwork')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('order.paperwork')}>
        <PaperworkCard order={order} />
      </Sheet>
    </>
  );
}
