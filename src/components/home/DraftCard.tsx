import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { BOOKING_STEPS } from '@/domain/booking/bookingDraft';
import { getCountryName } from '@/domain/country';
import { useDraftStore } from '@/features/booking/draftStore';
import { useLanguage } from '@/i18n/useLanguage';

/** Subscribes to the draft itself, so that typing in Booking does not re-render Home beneath it. */
export function DraftCard({ onResume }: { onResume: () => void }) {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const draft = useDraftStore((state) => state.draft);
  if (!draft?.hasProgress) return null;

  const countryCode = draft.receiver.country_code;
  const details = [
    countryCode && getCountryName(countryCode, language),
    t('draft.step', {
      stepNumber: BOOKING_STEPS.indexOf(draft.step) + 1,
      stepCount: BOOKING_STEPS.length,
    }),
  ];
  return (
    <Card onPress={onResume}>
      <RowContent
        leading={<IconTile icon={PencilLine} tone="warning" />}
        title={t('draft.title')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
      />
    </Card>
  );
}
