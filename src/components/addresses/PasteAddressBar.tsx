import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { AddressBinding } from '@/features/addresses/bindAddress';
import { useAddressPaste } from '@/features/addresses/useAddressPaste';

import { PasteAddressSheet } from './PasteAddressSheet';

interface PasteAddressBarProps {
  address: AddressBinding;
  /** More chips, after the paste chip. */
  children?: ReactNode;
}

export function PasteAddressBar({ address, children }: PasteAddressBarProps) {
  const { t } = useTranslation('addresses');
  const paste = useAddressPaste(address);
  useAnnouncement(paste.canUndo ? t('paste.done') : undefined);

  return (
    <>
      <ChipRow>
        <Chip
          icon={ClipboardPaste}
          label={t(paste.isParsing ? 'paste.parsing' : 'paste.action')}
          onPress={paste.pasteClipboard}
        />
        {children}
      </ChipRow>
      {paste.canUndo && (
        <Banner
          tone="success"
          message={t('paste.done')}
          action={{ label: t('paste.undo'), onPress: paste.undoPaste }}
        />
      )}
      <PasteAddressSheet {...paste.sheetProps} />
    </>
  );
}
