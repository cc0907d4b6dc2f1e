import { router, type Href } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

/** The queue's header button, which leads to the data that consultants maintain. */
export function StaffMenu() {
  const { t } = useTranslation('staff');
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(href: Href) {
    setIsOpen(false);
    router.navigate(href);
  }

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('menu.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('menu.title')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon={Banknote} tone="success" />}
            title={t('rates.title')}
            subtitle={t('menu.rates')}
            onPress={() => openRoute('/staff/rates')}
          />
          <ListRow
            leading={<IconTile icon={ShieldCheck} tone="primary" />}
            title={t('rules.title')}
            subtitle={t('menu.rules')}
            onPress={() => openRoute('/staff/rules')}
          />
        </ListCard>
      </Sheet>
    </>
  );
}
