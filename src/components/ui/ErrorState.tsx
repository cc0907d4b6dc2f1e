import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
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
  // A compact state is one section of a screen, which stays useful without it.
  const isMissing = !isCompact && toApiError(error).code === 'not_found';
  return (
    <EmptyState
      mood="concerned"
      title={title ?? t('loadFailed')}
      message={translateError(error)}
      action={
        isMissing
          ? { label: t('actions.back'), onPress: router.back }
          : { label: t('actions.retry'), icon: RefreshCw, onPress: onRetry }
      }
      isCompact={isCompact}
    />
  );
}
