import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Appear } from './Appear';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  success: { icon: CircleCheck, tileTone: 'success', durationMs: 3500 },
  danger: { icon: CircleAlert, tileTone: 'danger', durationMs: 6000 },
  notification: { icon: Bell, tileTone: 'primary', durationMs: 6000 },
} as const;
const SHADOW = { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)' };
const styles = StyleSheet.create({
  host: { position: 'absolute', left: 12, right: 12, gap: 8, pointerEvents: 'box-none' },
});

interface Toast {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  /** Makes the toast a button. Without it, touches pass through to the screen. */
  onPress?: () => void;
}

/** A notification can arrive at any moment, so it never replaces the result of the user's action. */
const SLOTS = ['result', 'notification'] as const;

type Slot = (typeof SLOTS)[number];

const useToastStore = create<Partial<Record<Slot, Toast & { id: number }>>>(() => ({}));
let lastToastId = 0;

/** Shows `toast` at the top of the screen, replacing the current one in its slot. */
export function showToast(toast: Toast): void {
  const slot: Slot = toast.tone === 'notification' ? 'notification' : 'result';
  useToastStore.setState({ [slot]: { ...toast, id: ++lastToastId } });
}

function hideToast(slot: Slot): void {
  useToastStore.setState({ [slot]: undefined });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toasts = useToastStore();
  // A toast's timer ends with its view, so a later host would show it again.
  useEffect(() => () => SLOTS.forEach(hideToast), []);
  return (
    <View style={[styles.host, { top: insets.top + 8 }]}>
      {SLOTS.map((slot) => {
        const toast = toasts[slot];
        return toast && <ToastView key={toast.id} slot={slot} {...toast} />;
      })}
    </View>
  );
}

function ToastView({ slot, message, title, tone = 'success', onPress }: Toast & { slot: Slot }) {
  const { icon, tileTone, durationMs } = TONES[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);

  useEffect(() => {
    const timeoutId = setTimeout(() => hideToast(slot), durationMs);
    return () => clearTimeout(timeoutId);
  }, [slot, durationMs]);

  function handlePress() {
    hideToast(slot);
    onPress?.();
  }

  const content = (
    <View
      className="flex-row items-center gap-3 rounded-hero border border-border-strong bg-surface p-3"
      style={SHADOW}
    >
      <IconTile icon={icon} tone={tileTone} size={36} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={3}>
          {title ?? message}
        </Text>
        {title ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );

  return (
    <View role="alert" style={{ pointerEvents: onPress ? 'auto' : 'none' }}>
      <Appear effect="drop">
        {onPress ? (
          <Pressable role="button" onPress={handlePress} className="active:opacity-80">
            {content}
          </Pressable>
        ) : (
          content
        )}
      </Appear>
    </View>
  );
}
