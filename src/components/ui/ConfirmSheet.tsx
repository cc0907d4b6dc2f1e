import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '@/i18n/translateError';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The failure of the confirmed action: an error code, or an error with a `code` property. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading,
  error,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text color="textMuted">{message}</Text>
      {children}
      {error ? <Banner tone="danger" message={translateError(error)} /> : null}
      <View className="gap-2 pt-2">
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel ?? t('actions.back')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
