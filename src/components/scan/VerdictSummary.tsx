import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckedItem } from '@/api/generated';
import { VerdictChip } from '@/components/customs/VerdictChip';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import {
  countVerdict,
  getStrictestVerdict,
  VERDICTS_BY_STRICTNESS,
} from '@/domain/customs/verdicts';

const MOODS = { prohibited: 'concerned', restricted: 'idle', allowed: 'celebrating' } as const;

/** The outcome of a complete check, with the number of items for each verdict. */
export function VerdictSummary({ items }: { items: CheckedItem[] }) {
  const { t } = useTranslation('scan');
  const strictestVerdict = getStrictestVerdict(items);
  const title = strictestVerdict && t(`summary.${strictestVerdict}`);
  const chips = VERDICTS_BY_STRICTNESS.flatMap((verdict) => {
    const count = countVerdict(items, verdict);
    return count > 0 ? [{ verdict, label: t(`verdictCount.${verdict}`, { count }) }] : [];
  });
  useAnnouncement(title && [title, ...chips.map(({ label }) => label)].join('. '));

  if (!strictestVerdict) return null;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2.5">
        <Mascot mood={MOODS[strictestVerdict]} size={48} isStatic />
        <Text role="heading" variant="section" className="flex-1">
          {title}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {chips.map((chip) => (
          <VerdictChip key={chip.verdict} {...chip} />
        ))}
      </View>
    </View>
  );
}
