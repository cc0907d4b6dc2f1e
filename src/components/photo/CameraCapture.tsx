import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Photo } from '@/device/services';
import { useCameraPermission } from '@/device/useCameraPermission';
import { useGalleryPicker } from '@/features/photo/useGalleryPicker';

import { CameraNotice } from './CameraNotice';
import { CameraView } from './CameraView';
import { FullScreenModal } from './FullScreenModal';

interface CameraCaptureProps {
  isOpen: boolean;
  /** Also called after `onCapture`; it must set `isOpen` to false. */
  onClose: () => void;
  /** Receives the photo that the user took or picked from the gallery. */
  onCapture: (photo: Photo) => void;
}

/** The full-screen camera. It asks for the permission, and offers the gallery in every state. */
export function CameraCapture({ isOpen, ...props }: CameraCaptureProps) {
  const { t } = useTranslation('scan');
  return (
    <FullScreenModal isOpen={isOpen} onClose={props.onClose} label={t('camera.title')}>
      <CameraContent {...props} />
    </FullScreenModal>
  );
}

function CameraContent({ onClose, onCapture }: Omit<CameraCaptureProps, 'isOpen'>) {
  const { t } = useTranslation(['scan', 'common']);
  const insets = useSafeAreaInsets();
  const { permission, requestPermission, recoverPermission } = useCameraPermission();
  // Android reports `undetermined` again after a first refusal, which must not prompt at once.
  const [initialPermission] = useState(permission);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const gallery = useGalleryPicker(submitPhoto);

  useEffect(() => {
    if (initialPermission === 'undetermined') void requestPermission();
  }, [initialPermission, requestPermission]);

  function submitPhoto(photo: Photo) {
    onCapture(photo);
    onClose();
  }

  const isGranted = permission === 'granted';
  const isLive = isGranted && !hasCameraFailed;
  const recoveryAction = {
    granted: {
      label: t('common:actions.retry'),
      icon: RefreshCw,
      onPress: () => setHasCameraFailed(false),
    },
    undetermined: { label: t('camera.allow'), icon: Camera, onPress: requestPermission },
    denied: { label: t('camera.openSettings'), icon: Settings, onPress: recoverPermission },
  }[permission];

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <IconButton
          variant="overlay"
          icon={X}
          label={t('common:actions.close')}
          onPress={onClose}
        />
        <Text weight="medium" color="onFill" maxFontScale={1.3} className="flex-1">
          {t(isLive ? 'camera.hint' : 'camera.title')}
        </Text>
      </View>
      {gallery.isError && (
        <View className="px-4 pb-3">
          <Banner tone="danger" message={t('camera.galleryFailed')} />
        </View>
      )}
      {isLive ? (
        <CameraView
          isGalleryPending={gallery.isPending}
          onCapture={submitPhoto}
          onOpenGallery={gallery.openGallery}
          onError={() => setHasCameraFailed(true)}
        />
      ) : (
        <ScrollView contentContainerClassName="grow justify-center p-4">
          <CameraNotice
            title={t(isGranted ? 'camera.failed.title' : 'camera.permission.title')}
            message={t(isGranted ? 'camera.failed.message' : 'camera.permission.message')}
          >
            <View className="gap-2">
              <Button variant="onHero" {...recoveryAction} />
              <Button
                icon={Images}
                label={t('camera.gallery')}
                isLoading={gallery.isPending}
                onPress={gallery.openGallery}
              />
            </View>
          </CameraNotice>
        </ScrollView>
      )}
    </View>
  );
}
