import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { CameraCapture } from '@/components/photo/CameraCapture';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { openScan } from '@/features/scan/scanNavigation';
import { usePhotoScan } from '@/features/scan/usePhotoScan';

interface PhotoActionsProps {
  destinationCode: string;
  isCameraDenied: boolean;
  onRecoverPermission: () => void;
  /** Runs before the camera or gallery opens, and stops it by returning false. */
  validateDestination: () => boolean;
}

export function PhotoActions({
  destinationCode,
  isCameraDenied,
  onRecoverPermission,
  validateDestination,
}: PhotoActionsProps) {
  const { t } = useTranslation('scan');
  const isOffline = useIsOffline();
  const { gallery, openCamera, cameraProps } = usePhotoScan(destinationCode, openScan);

  return (
    <>
      {gallery.isError && <Banner tone="danger" message={t('camera.galleryFailed')} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('camera.gallery')}
          isLoading={gallery.isPending}
          isDisabled={isOffline}
          onPress={() => validateDestination() && gallery.openGallery()}
        />
        {isCameraDenied ? (
          <Button label={t('camera.openSettings')} onPress={onRecoverPermission} />
        ) : (
          <Button
            icon={Camera}
            label={t('actions.takePhoto')}
            isDisabled={isOffline}
            onPress={() => validateDestination() && openCamera()}
          />
        )}
      </ButtonRow>
      <CameraCapture {...cameraProps} />
    </>
  );
}
