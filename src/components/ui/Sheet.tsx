import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { IconButton } from './IconButton';
import { useCoverUnderlay } from './SheetUnderlay';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: durationsMs.normal };
const BACKDROP_OPACITY = 0.5;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** `scroll` fits its padded content. `list` is full height, for a `SheetList`. */
  body?: 'scroll' | 'list';
  /** Rendered in a portal: only contexts above `BottomSheetModalProvider` reach it. */
  children: ReactNode;
}

/**
 * Each opening mounts its own modal. A reused one loses a `present` or `dismiss` that overlaps its
 * animation, and then stays open or closed for good.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, body = 'scroll', children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const requestClose = useEffectEvent(onClose);
  useCoverUnderlay();
  useAnnouncement(title);

  // The portal is above the navigator, so it would cover a screen that a notification opens.
  useEffect(() => navigation?.addListener('blur', () => requestClose()), [navigation]);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      Keyboard.dismiss();
      isPresentedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  // The closing animation outlives this component, and must not close the next opening.
  function handleDismiss() {
    if (isPresentedRef.current) onClose();
  }

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className={body === 'list' ? 'flex-1' : 'gap-3 px-4'}
    >
      <View className={`flex-row items-center gap-3 ${body === 'list' ? 'px-4 pb-3' : ''}`}>
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={insets.top + spacing.screen}
      enableDynamicSizing={body === 'scroll'}
      snapPoints={body === 'list' ? FULL_HEIGHT : undefined}
      keyboardBehavior={body === 'list' ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: palette.surface }}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {body === 'list' ? (
        content
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.screen }}
        >
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

// The library's own backdrop, background and handle expose English labels to screen readers.

function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  // Set on the UI thread, so that taps register from the first frame of the opening animation.
  const touchStyle = useAnimatedStyle(
    () => ({ pointerEvents: animatedIndex.get() > -1 ? 'auto' : 'none' }),
    [animatedIndex],
  );
  // A separate layer, because iOS delivers no touch to a nearly transparent view.
  const shadeStyle = useAnimatedStyle(
    () => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) * BACKDROP_OPACITY }),
    [animatedIndex],
  );
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, touchStyle]}>
      <Pressable tabIndex={-1} onPress={() => close()} className="flex-1">
        <Animated.View style={[{ flex: 1, backgroundColor: 'black' }, shadeStyle]} />
      </Pressable>
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-hero" style={style} />;
}

function Handle() {
  return (
    <View className="items-center py-2">
      <View className="h-[5px] w-9 rounded-full bg-border" />
    </View>
  );
}
