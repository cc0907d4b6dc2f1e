import type { ReactNode } from 'react';
import { Children, Fragment, isValidElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Divider } from './Divider';

const CARD_CLASS_NAME = 'rounded-card border border-border bg-surface';

interface CardProps extends Pick<
  PressableProps,
  'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  children: ReactNode;
  onPress?: () => void;
  /** When defined, a pressable card is a radio option. */
  isSelected?: boolean;
  className?: string;
}

export function Card({
  children,
  onPress,
  isSelected,
  className = '',
  ...accessibilityProps
}: CardProps) {
  if (!onPress) {
    return (
      <View className={`${CARD_CLASS_NAME} p-3.5 ${className}`} {...accessibilityProps}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`${CARD_CLASS_NAME} p-3.5 active:bg-surface-muted ${className}`}
      {...accessibilityProps}
    >
      {children}
      {isSelected && (
        <View className="pointer-events-none absolute -inset-px rounded-card border-2 border-primary" />
      )}
    </Pressable>
  );
}

/** A card of rows, with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={`${CARD_CLASS_NAME} px-3.5`}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
