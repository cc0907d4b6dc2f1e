import { Image, type ImageSource } from 'expo-image';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FramingGuide } from '@/components/photo/FramingGuide';
import { PhotoViewer } from '@/components/photo/PhotoViewer';
import { Icon } from '@/components/ui/Icon';
import { durationsMs } from '@/theme/tokens';

import { ScanSweep } from './ScanSweep';

const WINDOW_HEIGHT_FRACTIONS = { expanded: 0.38, collapsed: 0.16 };

interface ScanPhotoProps {
  source: ImageSource;
  isRunning: boolean;
  /** The photo is large until the first item arrives. */
  isExpanded: boolean;
}

export function ScanPhoto({ source, isRunning, isExpanded }: ScanPhotoProps) {
  const { t } = useTranslation('scan');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const height =
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTIONS[isExpanded ? 'expanded' : 'collapsed'];
  const durationMs = durationsMs.normal;
  const heightStyle = useAnimatedStyle(
    () => ({ height: withTiming(height, { duration: durationMs }) }),
    [height, durationMs],
  );

  return (
    <Animated.View style={heightStyle}>
      <Pressable
        role="button"
        aria-label={t('photo.open')}
        onPress={() => setIsViewerOpen(true)}
        className="flex-1 bg-hero-start active:opacity-80"
      >
        <Image
          source={source}
          accessibilityLabel=""
          transition={durationsMs.fast}
          className="flex-1"
        />
        {isRunning ? (
          <>
            <View className="absolute inset-0 bg-black/30" />
            <ScanSweep />
            <FramingGuide inset={12} />
          </>
        ) : (
          <View className="absolute bottom-2.5 right-2.5 rounded-full bg-black/50 p-2">
            <Icon icon={Maximize2} color="onFill" size={14} />
          </View>
        )}
      </Pressable>
      <PhotoViewer
        source={isViewerOpen ? source : undefined}
        onClose={() => setIsViewerOpen(false)}
      />
    </Animated.View>
  );
}
