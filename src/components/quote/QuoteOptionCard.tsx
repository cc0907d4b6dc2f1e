import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Mode, QuoteOption } from '@/api/generated';
import { formatTransitDays } from '@/components/shipping/formatTransitDays';
import { modeAppearances } from '@/components/shipping/modeAppearances';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { formatVnd, formatWeightKg } from '@/domain/format/formatNumber';
import { useLanguage } from '@/i18n/useLanguage';
import { useIsTextLarge } from '@/theme/useFontScale';

/** On a narrower screen the icon is hidden, so that the name and the price share a line. */
const MIN_WIDTH_WITH_ICON = 360;

interface QuoteOptionCardProps {
  option: QuoteOption;
  isSelected?: boolean;
  onPress: () => void;
}

export function QuoteOptionCard({ option, isSelected, onPress }: QuoteOptionCardProps) {
  const { t } = useTranslation(['quote', 'common']);
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const appearance = modeAppearances[option.mode];
  const name = t(`common:mode.${option.mode}`);
  const price = formatVnd(option.price_vnd, language);
  const weight = formatWeightKg(option.chargeable_kg, language);
  const tag = t(`tag.${option.tag}`);
  const transit = formatTransitDays(option);

  return (
    <Card
      onPress={onPress}
      isSelected={isSelected}
      accessibilityLabel={[name, price, transit, weight, tag].join(', ')}
      className="flex-row items-center gap-3"
    >
      {width >= MIN_WIDTH_WITH_ICON && <IconTile {...appearance} />}
      <View className="flex-1 gap-0.5">
        <WrappingRow>
          <Text weight="semibold">{name}</Text>
          <Text variant="section" weight="bold">
            {price}
          </Text>
        </WrappingRow>
        <WrappingRow>
          <Text variant="caption" color="textMuted">
            {transit} · {weight}
          </Text>
          <StatusChip label={tag} tone={option.tag === 'cheapest' ? 'success' : appearance.tone} />
        </WrappingRow>
      </View>
    </Card>
  );
}

function WrappingRow({ children }: { children: ReactNode }) {
  const isStacked = useIsTextLarge();
  return (
    <View
      className={`gap-x-2 gap-y-0.5 ${isStacked ? 'items-start' : 'flex-row flex-wrap items-center justify-between'}`}
    >
      {children}
    </View>
  );
}

export function UnavailableModeCard({ mode }: { mode: Mode }) {
  const { t } = useTranslation(['quote', 'common']);
  return (
    <Card className="border-dashed">
      <RowContent
        title={t(`common:mode.${mode}`)}
        subtitle={t('notAvailable')}
        leading={<IconTile icon={modeAppearances[mode].icon} tone="neutral" />}
      />
    </Card>
  );
}
