import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState, Pressable, View } from 'react-native';

import { Appear } from '@/components/ui/Appear';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { useServices, type Photo, type ViewfinderHandle } from '@/device/services';
import { usePalette } from '@/theme/usePalette';

import { FramingGuide } from './FramingGuide';

interface CameraViewProps {
  isGalleryPending: boolean;
  onCapture: (photo: Photo) => void;
  onOpenGallery: () => void;
  onError: () => void;
}

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

/** The viewfinder with its controls. Mount it only while the camera permission is granted. */
export function CameraView({
  isGalleryPending,
  onCapture,
  onOpenGallery,
  onError,
}: CameraViewProps) {
  const { t } = useTranslation('scan');
  const palette = usePalette();
  const { camera } = useServices();
  const isInForeground = useIsInForeground();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const isBusy = isCapturing || isGalleryPending;

  async function capturePhoto() {
    playHaptic('impact');
    setIsCapturing(true);
    const photo = await viewfinderRef.current?.capturePhoto().catch(() => undefined);
    // A null ref means that the user closed the camera during the capture.
    if (!viewfinderRef.current) return;
    if (photo) onCapture(photo);
    else onError();
  }

  function toggleTorch() {
    playHaptic('selection');
    setIsTorchOn(!isTorchOn);
  }

  return (
    <>
      <View aria-hidden className="flex-1 overflow-hidden rounded-hero bg-hero-start">
        <camera.Viewfinder
          ref={viewfinderRef}
          isActive={isInForeground}
          isTorchOn={isTorchOn}
          onRunningChange={setIsRunning}
          onError={onError}
        />
        <FramingGuide inset={20} cornerSize={44} />
        {isBusy && <View className="absolute inset-0 bg-black/50" />}
      </View>
      <Appear>
        <View className="flex-row items-center justify-evenly py-5">
          <IconButton
            variant="overlay"
            icon={Images}
            label={t('camera.gallery')}
            isDisabled={isBusy}
            onPress={onOpenGallery}
          />
          <Pressable
            role="button"
            aria-label={t('camera.shutter')}
            aria-busy={isBusy}
            disabled={isBusy || !isRunning}
            onPress={capturePhoto}
            className="h-[76px] w-[76px] rounded-full border-4 border-on-fill p-1 active:opacity-60"
          >
            <View className="flex-1 items-center justify-center rounded-full bg-on-fill">
              {isBusy && <ActivityIndicator aria-hidden color={palette.heroStart} />}
            </View>
          </Pressable>
          <IconButton
            variant={isTorchOn ? 'primary' : 'overlay'}
            icon={isTorchOn ? Zap : ZapOff}
            label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
            onPress={toggleTorch}
          />
        </View>
      </Appear>
    </>
  );
}
