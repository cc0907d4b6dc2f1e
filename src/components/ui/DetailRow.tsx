import { View } from 'react-native';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** Sets the value as a large figure, such as a total price. */
  isProminent?: boolean;
}

/** A label and its value on one line; the value wraps below when both do not fit. */
export function DetailRow({ label, value, isProminent = false }: DetailRowProps) {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text color="textMuted">{label}</Text>
      <Text
        variant={isProminent ? 'heading' : 'body'}
        weight={isProminent ? 'bold' : 'semibold'}
        className="ml-auto max-w-full"
      >
        {value}
      </Text>
    </View>
  );
}
