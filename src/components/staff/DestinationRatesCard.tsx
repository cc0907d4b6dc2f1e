import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { zMode } from '@/api/generated/zod.gen';
import { Flag } from '@/components/country/Flag';
import { modeAppearances } from '@/components/shipping/modeAppearances';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getCountryName } from '@/domain/country';
import { formatVnd } from '@/domain/format/formatNumber';
import type { DestinationRates } from '@/domain/staff/rateCard';
import { useLanguage } from '@/i18n/useLanguage';
import { toneColors } from '@/theme/tones';

interface DestinationRatesCardProps {
  destination: DestinationRates;
  onOpen: (countryCode: string) => void;
}

export function DestinationRatesCard({ destination, onOpen }: DestinationRatesCardProps) {
  const { t } = useTranslation(['staff', 'common']);
  const language = useLanguage();
  const { countryCode, cards } = destination;
  return (
    <Card className="gap-2" onPress={() => onOpen(countryCode)}>
      <RowContent
        leading={<Flag countryCode={countryCode} size={30} />}
        title={getCountryName(countryCode, language)}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
      />
      <Divider />
      {zMode.options.map((mode) => {
        const card = cards.find((candidate) => candidate.mode === mode);
        const { icon, tone } = modeAppearances[mode];
        return (
          <View key={mode} className="flex-row flex-wrap items-center gap-x-2">
            <Icon icon={icon} size={16} color={card ? toneColors[tone].foreground : 'textMuted'} />
            <Text variant="caption" color="textMuted" className="grow">
              {t(`common:mode.${mode}`)}
            </Text>
            <Text
              variant="caption"
              weight={card ? 'semibold' : 'regular'}
              color={card ? 'text' : 'textMuted'}
            >
              {card
                ? t('rates.perKg', { price: formatVnd(card.per_kg_vnd, language) })
                : t('rates.unavailable')}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
