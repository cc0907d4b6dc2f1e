import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageCard, Quote, QuoteOption } from '@/api/generated';
import { Flag } from '@/components/country/Flag';
import { CheckedItemCard } from '@/components/customs/CheckedItemCard';
import { useWeightExplanation } from '@/components/quote/useWeightExplanation';
import { formatTransitDays } from '@/components/shipping/formatTransitDays';
import { modeAppearances } from '@/components/shipping/modeAppearances';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { getCountryName } from '@/domain/country';
import { formatVnd, formatWeightKg } from '@/domain/format/formatNumber';
import { useLanguage } from '@/i18n/useLanguage';
import { useIsTextLarge } from '@/theme/useFontScale';

export type BookQuote = (quote: Quote, goodsDescription: string) => void;

interface ReplyCardsProps {
  cards: MessageCard[];
  onBook: BookQuote;
}

/** The results of the model's tools, which the server computed. */
export const ReplyCards = memo(function ReplyCards({ cards, onBook }: ReplyCardsProps) {
  function bookWithGoods(quote: Quote) {
    const itemNames = cards
      .filter(({ destination_code }) => destination_code === quote.destination_code)
      .flatMap(({ items = [] }) => items.map(({ name }) => name));
    onBook(quote, itemNames.join(', '));
  }

  return cards.map((card, index) =>
    card.quote ? (
      <QuoteCard key={index} quote={card.quote} onBook={bookWithGoods} />
    ) : (
      <CustomsCard key={index} card={card} />
    ),
  );
});

function CustomsCard({ card: { destination_code, items = [] } }: { card: MessageCard }) {
  const { t } = useTranslation('chat');
  const country = getCountryName(destination_code, useLanguage());
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2 px-1 pt-1">
        <Flag countryCode={destination_code} size={18} />
        <Text variant="caption" weight="semibold" color="textMuted" className="flex-1">
          {t('cards.customsTitle', { country })}
        </Text>
      </View>
      {items.map((item, index) => (
        <CheckedItemCard key={index} item={item} />
      ))}
    </View>
  );
}

function QuoteCard({ quote, onBook }: { quote: Quote; onBook: (quote: Quote) => void }) {
  const { t } = useTranslation(['chat', 'common']);
  const language = useLanguage();
  const country = getCountryName(quote.destination_code, language);
  const weightExplanation = useWeightExplanation(quote);
  const isPricedAsWeighed = quote.options.every(({ weight_basis }) => weight_basis === 'actual');
  const summary = [
    country,
    formatWeightKg(quote.weight_kg, language),
    ...(quote.packages > 1 ? [t('cards.packages', { packageCount: quote.packages })] : []),
  ].join(' · ');

  return (
    <Card className="gap-2.5">
      <RowContent
        leading={<Flag countryCode={quote.destination_code} size={24} />}
        title={summary}
        badge={<StatusChip label={t('common:estimate')} />}
      />
      {quote.options.map((option) => (
        <OptionRow key={option.mode} option={option} />
      ))}
      {!isPricedAsWeighed && (
        <Text variant="caption" color="textMuted">
          {weightExplanation}
        </Text>
      )}
      {quote.options.length > 0 ? (
        <Button size="small" label={t('cards.book')} onPress={() => onBook(quote)} />
      ) : (
        <Text variant="caption" color="textMuted">
          {t('cards.noRates', { country })}
        </Text>
      )}
    </Card>
  );
}

function OptionRow({ option }: { option: QuoteOption }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isStacked = useIsTextLarge();
  return (
    <View accessible className="flex-row items-center gap-2">
      <Icon icon={modeAppearances[option.mode].icon} color="textMuted" />
      <View
        className={`flex-1 ${isStacked ? '' : 'flex-row flex-wrap items-center justify-between gap-x-1'}`}
      >
        <View>
          <Text variant="caption" weight="medium">
            {t(`mode.${option.mode}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTransitDays(option)}
          </Text>
        </View>
        <Text weight="bold" className={isStacked ? '' : 'ml-auto'}>
          {formatVnd(option.price_vnd, language)}
        </Text>
      </View>
    </View>
  );
}
