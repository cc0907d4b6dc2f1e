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
  /** A chip beside the text, which moves under it where the two do not fit on one line. */
  badge?: ReactNode;
  numberOfLines?: number;
}

/** The layout of a row without padding or press handling, for use inside a `Card`. */
export function RowContent({
  title,
  subtitle,
  leading,
  trailing,
  badge,
  numberOfLines,
}: RowContentProps) {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="max-w-full grow">
          <Text weight="semibold" numberOfLines={numberOfLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {badge}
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
