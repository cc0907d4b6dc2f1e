import { useWindowDimensions, View } from 'react-native';

import { Button } from './Button';
import type { IconComponent } from './Icon';
import { Mascot, type MascotMood } from './Mascot';
import { Text } from './Text';

/** Below this window height, the large mascot would push the action out of view. */
const MIN_TALL_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconComponent };
  mood?: MascotMood;
  /** A smaller form, for one section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({ title, message, action, mood, isCompact = false }: EmptyStateProps) {
  const isMascotSmall = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT || isCompact;
  return (
    <View
      className={`items-center justify-center px-4 ${isCompact ? 'gap-3 py-3' : 'grow gap-4 py-4'}`}
    >
      <View
        className={`items-center justify-center rounded-full bg-primary-soft ${isMascotSmall ? 'h-24 w-24' : 'h-40 w-40'}`}
      >
        <Mascot mood={mood} size={isMascotSmall ? 68 : 110} />
      </View>
      <View className="max-w-80 gap-1.5">
        <Text role="heading" variant={isCompact ? 'section' : 'heading'} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} size={isCompact ? 'small' : 'regular'} className="min-w-32" />}
    </View>
  );
}
