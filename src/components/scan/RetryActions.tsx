import Camera from 'lucide-react-native/icons/camera';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { useIsOffline } from '@/features/connectivity/connectivity';

const PHOTO_ERROR_CODES = [
  'scan_empty',
  'image_too_large',
  'image_too_many_pixels',
  'image_unsupported',
];

interface RetryActionsProps {
  errorCode: string | undefined;
  onRetry: () => void;
  onRetake: () => void;
}

/** A new photo is the primary action when the photo itself caused the failure. */
export function RetryActions({ errorCode = '', onRetry, onRetake }: RetryActionsProps) {
  const { t } = useTranslation(['scan', 'common']);
  const isOffline = useIsOffline();
  const retake = { icon: Camera, label: t('actions.retake'), onPress: onRetake };
  const retry = { icon: RefreshCw, label: t('common:actions.retry'), onPress: onRetry };
  const isPhotoError = PHOTO_ERROR_CODES.includes(errorCode);
  return (
    <ButtonRow>
      <Button variant="secondary" isDisabled={isOffline} {...(isPhotoError ? retry : retake)} />
      <Button isDisabled={isOffline} {...(isPhotoError ? retake : retry)} />
    </ButtonRow>
  );
}
