import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Address, QuoteOption } from '@/api/generated';
import { OrderRoute } from '@/components/orders/OrderRoute';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { formatVnd } from '@/domain/format/formatNumber';
import { useLanguage } from '@/i18n/useLanguage';

interface ReviewHeroProps {
  sender: Address;
  receiver: Address;
  option: QuoteOption;
}

export function ReviewHero({ sender, receiver, option }: ReviewHeroProps) {
  const { t } = useTranslation('booking');
  const language = useLanguage();

  return (
    <Hero className="gap-3">
      <View accessible>
        <Text variant="caption" color="heroTextMuted">
          {t('review.estimate')}
        </Text>
        <Text variant="title" color="onFill" maxFontScale={1.3}>
          {formatVnd(option.price_vnd, language)}
        </Text>
      </View>
      <OrderRoute order={{ sender, receiver, mode: option.mode, status: 'submitted' }} />
    </Hero>
  );
}
