import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { toneColors } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { Appear } from './Appear';
import { type IconComponent, LineIcon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { ...toneColors.primary, icon: Info, isAlert: false },
  success: { ...toneColors.success, icon: CircleCheck, isAlert: false },
  warning: { ...toneColors.warning, icon: TriangleAlert, isAlert: false },
  danger: { ...toneColors.danger, icon: CircleAlert, isAlert: true },
  critical: { foreground: 'onFill', background: 'dangerFill', icon: OctagonAlert, isAlert: true },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  title?: string;
  message: ReactNode;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone = 'info', title, message, icon, action }: BannerProps) {
  const palette = usePalette();
  const { foreground, background, icon: defaultIcon, isAlert } = TONES[tone];
  const spokenText = [title, message].filter((part) => typeof part === 'string').join('. ');
  useAnnouncement(isAlert ? spokenText : undefined);

  return (
    <Appear effect="drop">
      <View
        role={isAlert ? 'alert' : undefined}
        className="min-h-11 flex-row items-center gap-3 rounded-card px-3.5"
        style={{ backgroundColor: palette[background] }}
      >
        <View className="flex-1 flex-row gap-2.5 py-3">
          <LineIcon
            variant={title ? 'body' : 'caption'}
            icon={icon ?? defaultIcon}
            color={foreground}
            size={title ? 22 : 18}
          />
          <View className="flex-1">
            {title ? (
              <Text weight="semibold" color={foreground}>
                {title}
              </Text>
            ) : null}
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          </View>
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="min-h-11 min-w-11 max-w-[35%] justify-center active:opacity-60"
          >
            <Text variant="caption" weight="bold" color={foreground} className="text-right">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Appear>
  );
}
