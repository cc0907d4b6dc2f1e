import { type ReactNode, type RefObject, useRef } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface SwipeAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

interface SwipeRowProps {
  actions: readonly SwipeAction[];
  onPress: () => void;
  accessibilityLabel?: string;
  /** Buttons under `children`, outside the pressable area. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The row that was swiped last, which closes when another is swiped. */
let lastSwipedRowRef: RefObject<SwipeableMethods | null> | undefined;

function closeOtherRow(rowRef: RefObject<SwipeableMethods | null>): void {
  if (lastSwipedRowRef !== rowRef) lastSwipedRowRef?.current?.close();
  lastSwipedRowRef = rowRef;
}

/** A pressable card whose left swipe reveals destructive `actions`, also offered to screen readers. */
export function SwipeRow({
  actions,
  onPress,
  accessibilityLabel,
  footer,
  children,
}: SwipeRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isRevealedRef = useRef(false);

  function runAction(action: SwipeAction | undefined) {
    swipeableRef.current?.close();
    action?.onPress();
  }

  function handleOpenStart() {
    isRevealedRef.current = true;
    closeOtherRow(swipeableRef);
  }

  function handlePress() {
    if (isRevealedRef.current) return;
    onPress();
  }

  const pressableProps = {
    onPress: handlePress,
    accessibilityLabel,
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      runAction(actions.find(({ label }) => label === nativeEvent.actionName)),
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={() => (isRevealedRef.current = false)}
      renderRightActions={() => (
        <View className="flex-row gap-2 pl-2">
          {actions.map((action) => (
            <Pressable
              key={action.label}
              role="button"
              aria-label={action.label}
              onPress={() => runAction(action)}
              className="min-w-[72px] items-center justify-center rounded-card bg-danger-fill px-3 active:opacity-70"
            >
              <Icon icon={action.icon} color="onFill" />
              <Text variant="badge" color="onFill">
                {action.label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    >
      {footer ? (
        <Card className="gap-3">
          <Pressable role="button" className="active:opacity-60" {...pressableProps}>
            {children}
          </Pressable>
          {footer}
        </Card>
      ) : (
        <Card {...pressableProps}>{children}</Card>
      )}
    </Swipeable>
  );
}
