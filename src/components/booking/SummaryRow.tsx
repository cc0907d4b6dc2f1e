import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface SummaryRowProps {
  leading: ReactNode;
  overline?: string;
  title: string;
  /** Entries without text are skipped. */
  details: (string | false | undefined)[];
  editLabel: string;
  onEdit: () => void;
}

/** One entered part of the booking, with the button that edits it. */
export function SummaryRow({
  leading,
  overline,
  title,
  details,
  editLabel,
  onEdit,
}: SummaryRowProps) {
  return (
    <View className="flex-row items-start gap-3">
      {leading}
      <View accessible className="flex-1">
        {overline ? (
          <Text variant="badge" color="textMuted">
            {overline}
          </Text>
        ) : null}
        <Text weight="semibold">{title}</Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="caption" color="textMuted">
            {detail}
          </Text>
        ))}
      </View>
      <View className="-mr-2 -mt-0.5">
        <IconButton variant="plain" icon={Pencil} label={editLabel} onPress={onEdit} />
      </View>
    </View>
  );
}
