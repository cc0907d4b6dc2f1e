import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import { FramingGuide } from './FramingGuide';

interface CameraNoticeProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Explains why the camera is unavailable. */
export function CameraNotice({ title, message, children }: CameraNoticeProps) {
  useAnnouncement(title);
  return (
    <Hero className="gap-4">
      <View className="mt-1 h-20 w-20 items-center justify-center self-center">
        <FramingGuide cornerSize={22} />
        <Icon icon={CameraOff} color="onFill" size={34} />
      </View>
      <View className="gap-1">
        <Text role="heading" variant="heading" color="onFill" className="text-center">
          {title}
        </Text>
        <Text color="heroTextMuted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Hero>
  );
}
