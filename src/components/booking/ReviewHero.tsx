import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Address, QuoteOption } from '@/api/generated';
import { Flag } from '@/components/country/Flag';
import { modeAppearances } from '@/components/shipping/modeAppearances';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatVnd } from '@/domain/formatNumber';
import { useLanguage } from '@/i18n/useLanguage';

interface ReviewHeroProps {
  sender: Address;
  receiver: Address;
  option: QuoteOption;
}

export function ReviewHero({ sender, receiver, option }: ReviewHeroProps) {
  const { t } = useTranslation('booking');
  const language = useLanguage();
  const routeLine = <View className="h-0.5 flex-1 rounded-full bg-on-fill opacity-40" />;

  return (
    <Hero className="gap-3">
      <View accessible>
        <Text variant="caption" color="heroTextMuted">
          {t('review.estimate')}
        </Text>
        <Text variant="title" color="onFill">
          {formatVnd(option.price_vnd, language)}
        </Text>
      </View>
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Flag countryCode={sender.country_code} />
          {routeLine}
          <Icon icon={modeAppearances[option.mode].icon} color="onFill" />
          {routeLine}
          <Flag countryCode={receiver.country_code} />
        </View>
        <View className="flex-row gap-3">
          <Text variant="caption" color="onFill" numberOfLines={1} className="flex-1">
            {sender.city}
          </Text>
          <Text variant="caption" color="onFill" numberOfLines={1} className="flex-1 text-right">
            {receiver.city}
          </Text>
        </View>
      </View>
    </Hero>
  );
}
