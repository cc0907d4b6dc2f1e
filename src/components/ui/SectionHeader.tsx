import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="min-h-8 flex-row items-center gap-3">
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {/* The negative margin keeps a 44-point button from making the header taller. */}
      <View className="-my-1.5">{trailing}</View>
    </View>
  );
}
