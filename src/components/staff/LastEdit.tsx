import { useTranslation } from 'react-i18next';

import type { CustomsRule } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { formatDate, formatTime } from '@/domain/format/formatDate';
import { useLanguage } from '@/i18n/useLanguage';

/** Who last changed a rate card or a rule, and when. Bundled data has no author. */
export function LastEdit({ record }: { record: Pick<CustomsRule, 'updated_at' | 'updated_by'> }) {
  const { t } = useTranslation('staff');
  const { updated_at: updatedAt, updated_by: name } = record;
  const date = formatDate(updatedAt, useLanguage());
  return (
    <Text variant="badge" weight="regular" color="textMuted">
      {name
        ? t('lastEdit.named', { name, date, time: formatTime(updatedAt) })
        : t('lastEdit.unnamed', { date })}
    </Text>
  );
}
