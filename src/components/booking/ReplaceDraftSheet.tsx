import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/components/country/Flag';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RowContent } from '@/components/ui/ListRow';
import { getCountryName } from '@/domain/country';
import { setDraft, useDraftStore } from '@/features/booking/draftStore';
import { useLanguage } from '@/i18n/useLanguage';

/** Asks before a quote or a Rebook replaces an unfinished booking. */
export function ReplaceDraftSheet() {
  const { t } = useTranslation('booking');
  const language = useLanguage();
  const isFocused = useIsFocused();
  const replacement = useDraftStore((state) => state.replacement);
  const receiver = useDraftStore((state) => state.replacement && state.draft?.receiver);

  return (
    <ConfirmSheet
      isOpen={isFocused && replacement !== undefined}
      onClose={() => useDraftStore.setState({ replacement: undefined })}
      onConfirm={() => replacement && setDraft(replacement)}
      title={t('replace.title')}
      message={t('replace.message')}
      confirmLabel={t('replace.confirm')}
      cancelLabel={t('replace.keep')}
    >
      {receiver?.country_code ? (
        <Card>
          <RowContent
            title={getCountryName(receiver.country_code, language)}
            subtitle={[receiver.contact_name, receiver.city].filter(Boolean).join(' · ')}
            leading={<Flag countryCode={receiver.country_code} />}
            numberOfLines={1}
          />
        </Card>
      ) : null}
    </ConfirmSheet>
  );
}
