import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useOscillation } from '@/components/ui/useOscillation';
import { durationsMs } from '@/theme/tokens';

/** The value of the oscillation at which each dot is brightest. */
const DOT_PEAKS = [0, 0.5, 1];

export function ThinkingIndicator() {
  const { t } = useTranslation('chat');
  const progress = useOscillation(durationsMs.pulse);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('reply.thinking')}
      className="flex-row items-center gap-1"
    >
      {DOT_PEAKS.map((peak) => (
        <Dot key={peak} peak={peak} progress={progress} />
      ))}
      <Text color="textMuted" className="shrink pl-1.5">
        {t('reply.thinking')}
      </Text>
    </View>
  );
}

function Dot({ peak, progress }: { peak: number; progress: SharedValue<number> }) {
  const style = useAnimatedStyle(
    () => ({ opacity: 1 - 0.75 * Math.abs(progress.get() - peak) }),
    [peak, progress],
  );
  return (
    <Animated.View style={style}>
      <View className="h-2 w-2 rounded-full bg-primary" />
    </Animated.View>
  );
}
