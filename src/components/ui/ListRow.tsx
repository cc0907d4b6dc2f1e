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
  isDestructive?: boolean;
}

/** The layout of a row without padding or press handling, for use inside a `Card`. */
export function RowContent({
  title,
  subtitle,
  leading,
  trailing,
  numberOfLines,
  isDestructive = false,
}: RowContentProps) {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text
          weight="semibold"
          color={isDestructive ? 'danger' : 'text'}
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
  onPress?: () => void;
  accessibilityLabel?: string;
}

const ROW_CLASS_NAME = 'min-h-[52px] justify-center py-3';

/** A row of a `ListCard` or a sheet. A pressable row without `trailing` shows a chevron. */
export function ListRow({ onPress, accessibilityLabel, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      <View className={ROW_CLASS_NAME}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      <RowContent
        trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
        {...content}
      />
    </Pressable>
  );
}
