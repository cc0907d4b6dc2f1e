import { Image, type ImageSource } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/theme/tokens';

import { FullScreenModal } from './FullScreenModal';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface PhotoViewerProps {
  /** The viewer is open while this is defined. */
  source: ImageSource | undefined;
  onClose: () => void;
}

export function PhotoViewer({ source, onClose }: PhotoViewerProps) {
  const { t } = useTranslation(['scan', 'common']);
  const insets = useSafeAreaInsets();
  return (
    <FullScreenModal isOpen={source !== undefined} onClose={onClose} label={t('photo.label')}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ZoomableImage source={source} label={t('photo.label')} />
      </GestureHandlerRootView>
      <View className="absolute left-4" style={{ top: insets.top + spacing.gap }}>
        <IconButton
          variant="overlay"
          icon={X}
          label={t('common:actions.close')}
          onPress={onClose}
        />
      </View>
    </FullScreenModal>
  );
}

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

function ZoomableImage({ source, label }: { source: ImageSource | undefined; label: string }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );
  const zoomStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: clampOffset(offsetX.get(), width, scale.get()) },
        { translateY: clampOffset(offsetY.get(), height, scale.get()) },
        { scale: scale.get() },
      ],
    }),
    [offsetX, offsetY, scale, width, height],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={label}
            className="flex-1"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
