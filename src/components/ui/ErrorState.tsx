import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/translateError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** An error code, or an error with a `code` property. */
  error: unknown;
  onRetry: () => void;
  title?: string;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, title, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      mood="concerned"
      title={title ?? t('loadFailed')}
      message={translateError(error)}
      action={{ label: t('actions.retry'), icon: RefreshCw, onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
