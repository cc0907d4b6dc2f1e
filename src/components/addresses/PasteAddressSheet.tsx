import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { toApiError } from '@/api/ApiError';
import { cleanText } from '@/domain/text';
import { translateError } from '@/i18n/translateError';

interface PasteAddressSheetProps {
  isOpen: boolean;
  text: string;
  error: Error | null;
  isParsing: boolean;
  onChangeText: (text: string) => void;
  onClose: () => void;
  onSubmit: () => void;
}

export function PasteAddressSheet(props: PasteAddressSheetProps) {
  const { isOpen, text, error, isParsing, onChangeText, onClose, onSubmit } = props;
  const { t } = useTranslation('addresses');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('paste.action')}>
      <Text color="textMuted">{t('paste.instructions')}</Text>
      <TextField
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        // Uncontrolled: a value would reach the sheet's portal one render late and break Telex.
        defaultValue={text}
        onChangeText={onChangeText}
        error={error ? translateError(toApiError(error).fieldErrors[0] ?? error) : undefined}
        multiline
        autoCorrect={false}
      />
      <Button
        label={t('paste.submit')}
        onPress={onSubmit}
        isLoading={isParsing}
        isDisabled={cleanText(text) === ''}
      />
    </Sheet>
  );
}
