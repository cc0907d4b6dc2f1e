import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@/api/generated';
import { zOrderStatus } from '@/api/generated/zod.gen';
import { Chip, ChipRow } from '@/components/ui/Chip';

interface StatusFilterChipsProps {
  /** Undefined selects every status. */
  value: OrderStatus | undefined;
  onChange: (status: OrderStatus | undefined) => void;
}

export function StatusFilterChips({ value, onChange }: StatusFilterChipsProps) {
  const { t } = useTranslation(['orders', 'common']);
  return (
    <ChipRow>
      <Chip label={t('list.all')} isSelected={!value} onPress={() => onChange(undefined)} />
      {zOrderStatus.options.map((status) => (
        <Chip
          key={status}
          label={t(`common:status.${status}`)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
