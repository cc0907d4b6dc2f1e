import { useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface SwipeAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
}

interface SwipeRowProps {
  actions: readonly SwipeAction[];
  onPress: () => void;
  accessibilityLabel?: string;
  children: ReactNode;
}

/** A pressable card whose left swipe reveals `actions`, which are also accessibility actions. */
export function SwipeRow({ actions, onPress, accessibilityLabel, children }: SwipeRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isRevealedRef = useRef(false);

  function runAction(action: SwipeAction | undefined) {
    swipeableRef.current?.close();
    action?.onPress();
  }

  function handlePress() {
    if (isRevealedRef.current) return;
    onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isRevealedRef.current = true)}
      onSwipeableClose={() => (isRevealedRef.current = false)}
      renderRightActions={() => (
        <View className="flex-row gap-2 pl-2">
          {actions.map((action) => (
            <Pressable
              key={action.label}
              role="button"
              aria-label={action.label}
              onPress={() => runAction(action)}
              className={`min-w-[72px] items-center justify-center rounded-card px-3 active:opacity-70 ${action.isDestructive ? 'bg-danger-fill' : 'bg-primary-fill'}`}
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
      <Card
        onPress={handlePress}
        accessibilityLabel={accessibilityLabel}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(actions.find(({ label }) => label === nativeEvent.actionName))
        }
      >
        {children}
      </Card>
    </Swipeable>
  );
}
