import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  numberOfLines?: number;
}

/** The layout of a row without padding or press handling, for use inside a `Card`. */
export function RowContent({ title, subtitle, leading, trailing, numberOfLines }: RowContentProps) {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text
          weight="semibold"

          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing && <View className="max-w-[45%] items-end">{trailing}</View>}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  accessibilityLabel?: string;
}

/** A row of a `ListCard` or a sheet. Without `trailing` it shows a chevron. */
export function ListRow({ onPress, accessibilityLabel, ...content }: ListRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-[52px] justify-center py-3 active:opacity-60"
    >
      <RowContent
        trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
        {...content}
      />
    </Pressable>
  );
}
