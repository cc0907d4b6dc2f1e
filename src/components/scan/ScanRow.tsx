import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CargoScan } from '@/api/generated';
import { getMediaSource } from '@/api/media';
import { Flag } from '@/components/country/Flag';
import { VerdictChip } from '@/components/customs/VerdictChip';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { getCountryName } from '@/domain/country';
import { countVerdict, getStrictestVerdict } from '@/domain/customs/verdicts';
import { formatDateTime } from '@/domain/format/formatDate';
import { isScanRunning } from '@/features/scan/scanQueries';
import { useLanguage } from '@/i18n/useLanguage';

export function ScanRow({ scan, onPress }: { scan: CargoScan; onPress?: () => void }) {
  const { t } = useTranslation('scan');
  const language = useLanguage();
  const source = useMemo(() => getMediaSource(scan.image_path), [scan.image_path]);
  const itemNames = scan.items.map(({ name }) => name).join(', ');

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <View aria-hidden className="h-[68px] w-[68px]">
        <Image
          source={source}
          recyclingKey={scan.id}
          accessibilityLabel=""
          className="h-full w-full rounded-tile bg-surface-muted"
        />
        <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-surface">
          <Flag countryCode={scan.destination_code} size={22} />
        </View>
      </View>
      <View className="flex-1 items-start gap-0.5">
        <Text weight="semibold" numberOfLines={1}>
          {itemNames || t('row.untitled')}
        </Text>
        <Text variant="caption" color="textMuted">
          {getCountryName(scan.destination_code, language)} ·{' '}
          {formatDateTime(scan.created_at, language)}
        </Text>
        <ScanOutcomeChip scan={scan} />
      </View>
    </Card>
  );
}

function ScanOutcomeChip({ scan }: { scan: CargoScan }) {
  const { t } = useTranslation('scan');
  const verdict = getStrictestVerdict(scan.items);

  if (isScanRunning(scan)) {
    return <StatusChip tone="primary" icon={ScanLine} label={t('status.analysing')} />;
  }
  if (scan.status === 'failed' || !verdict) {
    return <StatusChip icon={CircleAlert} label={t('status.failed')} />;
  }
  const label = t(`verdictCount.${verdict}`, { count: countVerdict(scan.items, verdict) });
  return <VerdictChip verdict={verdict} label={label} />;
}
