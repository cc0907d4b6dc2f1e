import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { BarBackground } from './BarBackground';
import { playHaptic } from './haptics';
import { Text } from './Text';

const ICON_SIZE = 23;
const MIN_BOTTOM_PADDING = 4;
// iOS has no trait for `tab`, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Overlays the screens, so that content scrolls under the glass. `Screen` pads by its height. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      className="absolute inset-x-0 bottom-0 flex-row"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <BarBackground />
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'textMuted';

        function handlePress() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (isFocused || event.defaultPrevented) return;
          playHaptic('selection');
          navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isFocused}
            onPress={handlePress}
            className="min-h-[54px] flex-1 items-center pt-2 active:opacity-60"
          >
            <View aria-hidden>
              {tabBarIcon?.({ focused: isFocused, color: palette[color], size: ICON_SIZE })}
            </View>
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontScale={1.2}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
