import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { Mode, RateCard } from '@/api/generated';
import { formatTransitDays } from '@/components/shipping/formatTransitDays';
import { modeAppearances } from '@/components/shipping/modeAppearances';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatVnd, formatWeightKg } from '@/domain/format/formatNumber';
import { useLanguage } from '@/i18n/useLanguage';

import { LastEdit } from './LastEdit';

interface ModeRateCardProps {
  mode: Mode;
  card: RateCard | undefined;
  onPress: () => void;
}

export function ModeRateCard({ mode, card, onPress }: ModeRateCardProps) {
  const { t } = useTranslation(['staff', 'common']);
  const language = useLanguage();
  return (
    <Card className="gap-2" onPress={onPress}>
      <RowContent
        leading={<IconTile {...modeAppearances[mode]} />}
        title={t(`common:mode.${mode}`)}
        subtitle={card ? formatTransitDays(card) : t('rates.unavailable')}
        trailing={
          card ? (
            <StatusChip icon={Pencil} label={t('common:actions.edit')} />
          ) : (
            <StatusChip icon={Plus} tone="primary" label={t('rates.enter')} />
          )
        }
      />
      {card && (
        <>
          <Divider />
          <DetailRow label={t('rates.base')} value={formatVnd(card.base_vnd, language)} />
          <DetailRow label={t('rates.perKgLabel')} value={formatVnd(card.per_kg_vnd, language)} />
          <DetailRow label={t('rates.minimum')} value={formatWeightKg(card.min_kg, language)} />
          <LastEdit record={card} />
        </>
      )}
    </Card>
  );
}
