import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { playHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a radio option. */
  isSelected?: boolean;
  /** Marks the chip as an action, in the accent colour. */
  icon?: IconComponent;
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  leading,
  accessibilityLabel = label,
}: ChipProps) {
  const unselectedColor = icon ? 'primary' : 'text';
  const color = isSelected ? 'onFill' : unselectedColor;

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1.5 ${isSelected ? 'border-primary-fill bg-primary-fill' : 'border-border bg-surface'}`}
      >
        {leading}
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text weight="medium" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls chips horizontally, extending through the screen's side padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
