import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoOrders({ onBook, isCompact }: { onBook: () => void; isCompact?: boolean }) {
  const { t } = useTranslation('orders');
  return (
    <EmptyState
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('book'), onPress: onBook }}
      isCompact={isCompact}
    />
  );
}
