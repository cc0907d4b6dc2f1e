import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderCount, OrderStatus } from '@/api/generated';
import { zOrderStatus } from '@/api/generated/zod.gen';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { playHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/format/formatNumber';
import { useLanguage } from '@/i18n/useLanguage';

interface StatusCountsProps {
  counts: OrderCount[] | undefined;
  /** Undefined selects every status. */
  value: OrderStatus | undefined;
  onChange: (status: OrderStatus | undefined) => void;
}

/** One tile for each status. A tile filters the queue, and a second press clears the filter. */
export function StatusCounts({ counts, value, onChange }: StatusCountsProps) {
  const { t } = useTranslation(['staff', 'common']);
  const language = useLanguage();

  function toggleStatus(status: OrderStatus) {
    playHaptic('selection');
    onChange(status === value ? undefined : status);
  }

  return (
    <ChipRow>
      {zOrderStatus.options.map((status) => {
        const count = counts?.find((entry) => entry.status === status)?.count ?? 0;
        const countText = counts ? formatNumber(count, language) : '–';
        const label = t(`common:status.${status}`);
        return (
          <Card
            key={status}
            className="min-w-[100px]"
            isSelected={status === value}
            accessibilityLabel={`${label}: ${countText}`}
            onPress={() => toggleStatus(status)}
          >
            <View className="-my-1">
              <Text
                variant="heading"
                color={status === 'submitted' && count > 0 ? 'primary' : 'text'}
              >
                {countText}
              </Text>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
            </View>
          </Card>
        );
      })}
    </ChipRow>
  );
}
