import { Image, type ImageSource } from 'expo-image';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getMediaSource } from '@/api/media';
import { Text } from '@/components/ui/Text';

const IMAGE_SIZE_CLASS_NAMES = ['h-32 w-44', 'h-28 w-28', 'h-[84px] w-[84px]'];

interface QuestionBubbleProps {
  text: string;
  imagePaths: string[];
  onViewImage: (source: ImageSource) => void;
}

export const QuestionBubble = memo(function QuestionBubble({
  text,
  imagePaths,
  onViewImage,
}: QuestionBubbleProps) {
  const { t } = useTranslation('chat');
  const sources = useMemo(() => imagePaths.map(getMediaSource), [imagePaths]);

  return (
    <View className="items-end gap-1.5">
      {sources.length > 0 && (
        <View className="flex-row gap-1.5">
          {sources.map((source, index) => (
            <Pressable
              key={source.uri}
              role="button"
              aria-label={t('image.view', { number: index + 1 })}
              onPress={() => onViewImage(source)}
              className="active:opacity-70"
            >
              <Image
                source={source}
                accessibilityLabel=""
                className={`rounded-card bg-border ${IMAGE_SIZE_CLASS_NAMES[sources.length - 1]}`}
              />
            </Pressable>
          ))}
        </View>
      )}
      {text ? (
        <View className="max-w-[85%] rounded-[18px] rounded-br-md bg-primary-fill px-3.5 py-2.5">
          <Text selectable color="onFill" accessibilityLabel={t('question.spoken', { text })}>
            {text}
          </Text>
        </View>
      ) : null}
    </View>
  );
});
