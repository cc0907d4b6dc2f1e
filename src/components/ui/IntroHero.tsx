import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Hero } from './Hero';
import { Mascot } from './Mascot';
import { Text } from './Text';

interface IntroHeroProps extends Pick<ComponentProps<typeof Mascot>, 'mood'> {
  title: string;
  message: string;
}

/** Says what the screen under it is for. */
export function IntroHero({ title, message, mood }: IntroHeroProps) {
  return (
    <Hero className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <Text variant="section" weight="bold" color="onFill">
          {title}
        </Text>
        <Text variant="caption" color="heroTextMuted">
          {message}
        </Text>
      </View>
      <Mascot mood={mood} size={72} />
    </Hero>
  );
}
