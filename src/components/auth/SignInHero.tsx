import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Hero } from '@/components/ui/Hero';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { changeLanguage } from '@/features/preferences/language';
import { useLanguage } from '@/i18n/useLanguage';

/** Below this window height the mascot and tagline would push the form off the screen. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export function SignInHero() {
  const { t } = useTranslation('auth');
  const otherLanguage = useLanguage() === 'vi' ? 'en' : 'vi';
  const isFocused = useIsFocused();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <Hero isFullBleed>
      {isFocused && <StatusBar style="light" />}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        {!isTall && (
          <View className="grow flex-row items-center gap-2">
            <Mascot size={56} />
            <Text variant="heading" color="onFill">
              {t('appName')}
            </Text>
          </View>
        )}
        <Chip
          icon={Languages}
          label={t(`languageNames.${otherLanguage}`)}
          onPress={() => changeLanguage(otherLanguage)}
        />
      </View>
      {isTall && (
        <View className="items-center gap-1 pb-3">
          <Mascot size={120} />
          <Text variant="title" color="onFill">
            {t('appName')}
          </Text>
          <Text color="heroTextMuted" className="max-w-72 text-center">
            {t('tagline')}
          </Text>
        </View>
      )}
    </Hero>
  );
}
