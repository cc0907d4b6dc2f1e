import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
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

interface Toast {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  /** Makes the toast a button. Without it, touches pass through to the screen. */
  onPress?: () => void;
}

const useToastStore = create<{ toast: Toast | null; toastId: number }>(() => ({
  toast: null,
  toastId: 0,
}));

/** Shows `toast` at the top of the screen, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ toastId }) => ({ toast, toastId: toastId + 1 }));
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const { toast, toastId } = useToastStore();
  return toast && <ToastView key={toastId} {...toast} />;
}

function ToastView({ message, title, tone = 'success', onPress }: Toast) {
  const insets = useSafeAreaInsets();
  const { icon, tileTone, durationMs } = TONES[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);

  useEffect(() => {
    const timeoutId = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  function handlePress() {
    hideToast();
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
    <View
      role="alert"
      className="absolute inset-x-3"
      style={{ top: insets.top + 8, pointerEvents: onPress ? 'auto' : 'none' }}
    >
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
