import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

import { playHaptic } from './haptics';
import { RowContent } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is one switch, which gives it a single large target and accessibility element. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
      ],
    }),
    [value],
  );

  function handlePress() {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={handlePress}
      className="min-h-[52px] justify-center py-2 active:opacity-70"
    >
      <RowContent
        title={label}
        subtitle={description}
        trailing={
          <View
            className={`w-[50px] items-start rounded-full p-[3px] ${value ? 'bg-primary-fill' : 'bg-border-strong'}`}
          >
            <Animated.View style={thumbStyle}>
              <View className="h-6 w-6 rounded-full bg-on-fill" />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  );
}
