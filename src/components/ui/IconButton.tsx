import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';

const VARIANTS = {
  outlined: { className: 'border border-border bg-surface', color: 'text' },
  primary: { className: 'bg-primary-fill', color: 'onFill' },
  plain: { className: '', color: 'textMuted' },
  // Grey, so that it shows on a black screen as well as on a photo.
  overlay: { className: 'bg-neutral-700/65', color: 'onFill' },
} as const;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Draws a dot. `label` must state what the dot means. */
  hasBadge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  hasBadge = false,
  isDisabled = false,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon icon={icon} color={color} />
      {hasBadge && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-surface bg-danger-fill" />
      )}
    </Pressable>
  );
}
