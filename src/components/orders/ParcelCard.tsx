import { useTranslation } from 'react-i18next';

import type { Order } from '@/api/generated';
import { formatTransitDays } from '@/components/shipping/formatTransitDays';
import { modeAppearances } from '@/components/shipping/modeAppearances';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { formatDimensions } from '@/domain/format/formatDimensions';
import { formatWeightKg } from '@/domain/format/formatNumber';
import { useLanguage } from '@/i18n/useLanguage';

type Parcel = Pick<
  Order,
  | 'mode'
  | 'weight_kg'
  | 'packages'
  | 'dimensions_cm'
  | 'chargeable_kg'
  | 'transit_min'
  | 'transit_max'
>;

export function ParcelCard({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation(['orders', 'common']);
  const language = useLanguage();
  const days = formatTransitDays(parcel);
  return (
    <Card className="gap-2.5">
      <RowContent
        leading={<IconTile {...modeAppearances[parcel.mode]} />}
        title={t(`common:mode.${parcel.mode}`)}
        subtitle={t('parcel.transit', { days })}
      />
      <Divider />
      <DetailRow label={t('parcel.packages')} value={String(parcel.packages)} />
      <DetailRow label={t('parcel.weight')} value={formatWeightKg(parcel.weight_kg, language)} />
      {parcel.dimensions_cm && (
        <DetailRow
          label={t('parcel.dimensions')}
          value={formatDimensions(parcel.dimensions_cm, language)}
        />
      )}
      <DetailRow
        label={t('parcel.chargeableWeight')}
        value={formatWeightKg(parcel.chargeable_kg, language)}
      />
    </Card>
  );
}
