import { Children, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

// Every pill has a border, so that pills side by side are equally high at any font scale.
const VARIANTS = {
  primary: { className: 'border border-primary-fill bg-primary-fill px-4', color: 'onFill' },
  secondary: { className: 'border border-border bg-surface px-4', color: 'text' },
  destructive: { className: 'border border-danger-fill bg-danger-fill px-4', color: 'onFill' },
  onHero: { className: 'border border-on-fill bg-on-fill px-4', color: 'heroStart' },
  text: { className: 'min-w-11', color: 'primary' },
  destructiveText: { className: 'min-w-11', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const palette = usePalette();
  const { className: variantClassName, color } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${isSmall ? 'min-h-11' : 'min-h-[50px]'} ${isDisabled ? 'opacity-40' : ''} ${variantClassName} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={isSmall ? 18 : 20} />}
      <Text
        variant={isSmall ? 'body' : 'control'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Lays buttons out side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (child) => child && <View className="min-w-[40%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
