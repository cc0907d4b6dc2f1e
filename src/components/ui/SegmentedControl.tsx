import { Pressable, View } from 'react-native';

import { useIsTextLarge } from '@/theme/useFontScale';

import { playHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isStacked = useIsTextLarge() && options.length > 2;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`rounded-hero bg-surface-muted px-[3px] ${isStacked ? '' : 'flex-row flex-wrap'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            className="min-h-11 grow py-[3px] active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-full border px-2 py-1 ${isSelected ? 'border-border bg-surface' : 'border-surface-muted bg-surface-muted'}`}
            >
              {option.icon && <Icon icon={option.icon} color={color} size={16} />}
              <Text weight="semibold" color={color} className="shrink text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
