import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { getCountryName } from '@/domain/country';
import { openNewChat } from '@/features/chat/openNewChat';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { useLanguage } from '@/i18n/useLanguage';

interface ResultActionsProps {
  destinationCode: string;
  /** What was checked, which the quote and the chat receive: a scan, or a typed list. */
  subject: { scanId: string; goods?: never } | { goods: string; scanId?: never };
  isDisabled: boolean;
}

export function ResultActions({ destinationCode, subject, isDisabled }: ResultActionsProps) {
  const { t } = useTranslation('scan');
  const country = getCountryName(destinationCode, useLanguage());
  const isBlocked = useIsOffline() || isDisabled;
  const { scanId, goods } = subject;

  function openChat() {
    openNewChat({ scanId, text: goods && t('names.question', { goods, country }) });
  }

  function openQuote() {
    router.navigate({
      pathname: '/quote',
      params: { destination: destinationCode, scan_id: scanId, goods },
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Sparkles}
        label={t('actions.askAi')}
        isDisabled={isBlocked}
        onPress={openChat}
      />
      <Button label={t('actions.getQuote')} isDisabled={isBlocked} onPress={openQuote} />
    </ButtonRow>
  );
}
