import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, useContext, useEffect, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { ScreenBannerContext } from './ScreenBannerContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/** The height of the tab bar or home indicator that covers the end of a `list` body. */
export const ListInsetContext = createContext(0);

/** Room under the caret for the rest of the field and its error message. */
const CARET_CLEARANCE = 56;

const ExtraClearanceContext = createContext<((height: number) => void) | null>(null);

/** Keeps `height` more points under the focused field clear of the keyboard and the footer. */
export function useExtraCaretClearance(height: number): void {
  const setExtraClearance = useContext(ExtraClearanceContext);
  useEffect(() => {
    if (height === 0) return;
    setExtraClearance?.(height);
    return () => setExtraClearance?.(0);
  }, [height, setExtraClearance]);
}

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /**
   * `scroll` pads and spaces its children and keeps the focused field visible. `list` holds a
   * `PaginatedList`. `fixed` is an unpadded area that shrinks above the keyboard.
   */
  body?: 'scroll' | 'list' | 'fixed';
  /** Stays under the header: a search field, filter chips or a progress bar. */
  toolbar?: ReactNode;
  /** Replaces the header of a `scroll` body, and scrolls with it from the top edge. */
  hero?: ReactNode;
  footer?: ReactNode;
  /** Draws the footer on the canvas, without its bar. */
  isFooterPlain?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  title,
  body = 'scroll',
  toolbar,
  hero,
  footer,
  isFooterPlain = false,
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const banner = useContext(ScreenBannerContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [extraClearance, setExtraClearance] = useState(0);
  const [isHeroScrolled, setIsHeroScrolled] = useState(false);
  const bodyInset = footer ? 0 : bottomInset;

  const footerBar = footer ? (
    <View
      className={isFooterPlain ? 'bg-canvas' : 'border-t border-border bg-surface'}
      style={{ paddingBottom: bottomInset }}
    >
      <View
        className="gap-2 px-4 py-3"
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {!hero && (
        <View className="gap-3 px-4 pb-3" style={{ paddingTop: insets.top + spacing.gap }}>
          {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
          {banner}
          {toolbar}
        </View>
      )}
      {body === 'scroll' ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE + extraClearance}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={
              hero
                ? ({ nativeEvent }) => setIsHeroScrolled(nativeEvent.contentOffset.y > 0)
                : undefined
            }
            contentContainerStyle={{ flexGrow: 1, paddingBottom: bodyInset + spacing.screen }}
          >
            {hero}
            <View className={`grow gap-3 px-4 ${hero ? 'pt-5' : ''}`}>
              {hero ? banner : null}
              <ExtraClearanceContext value={setExtraClearance}>{children}</ExtraClearanceContext>
            </View>
          </KeyboardAwareScrollView>
          {/* Keeps the light status bar legible while the page scrolls under it. */}
          {isHeroScrolled && (
            <View
              className="absolute inset-x-0 top-0 bg-hero-start"
              style={{ height: insets.top }}
            />
          )}
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          <View className="flex-1" style={{ paddingBottom: body === 'fixed' ? bodyInset : 0 }}>
            <ListInsetContext value={body === 'list' ? bodyInset : 0}>{children}</ListInsetContext>
          </View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
