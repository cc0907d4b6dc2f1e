import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface PromptLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

/** A question followed by the link that answers it. */
export function PromptLink({ prompt, label, onPress }: PromptLinkProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
      <Text color="textMuted">{prompt}</Text>
      <Button variant="text" size="small" label={label} onPress={onPress} />
    </View>
  );
}
