import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Mode, Quote } from '@/api/generated';
import { zMode } from '@/api/generated/zod.gen';
import { Appear } from '@/components/ui/Appear';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { playHaptic } from '@/components/ui/haptics';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getCountryName } from '@/domain/country';
import { translateError } from '@/i18n/translateError';
import { useLanguage } from '@/i18n/useLanguage';

import { QuoteOptionCard, UnavailableModeCard } from './QuoteOptionCard';
import { useWeightExplanation } from './useWeightExplanation';

interface QuoteOptionsProps {
  quote: Quote;
  /** With it the cards are radio options, and null selects none. Without it they are buttons. */
  selectedMode?: Mode | null;
  onSelect: (mode: Mode, quote: Quote) => void;
}

interface QuoteResultProps extends Omit<QuoteOptionsProps, 'quote'> {
  quote: Quote | undefined;
  isLoading: boolean;
  errorCode: string | undefined;
}

/** The area under the quote form, in each of its states. */
export function QuoteResult({ quote, isLoading, errorCode, ...optionProps }: QuoteResultProps) {
  const { t } = useTranslation('quote');
  if (isLoading) return <SkeletonCards count={zMode.options.length} />;
  if (quote) return <QuoteOptions quote={quote} {...optionProps} />;
  if (errorCode) return <Banner tone="danger" message={translateError(errorCode)} />;
  return <EmptyState isCompact title={t('prompt.title')} message={t('prompt.message')} />;
}

function QuoteOptions({ quote, selectedMode, onSelect }: QuoteOptionsProps) {
  const { t } = useTranslation(['quote', 'common']);
  const language = useLanguage();
  const weightExplanation = useWeightExplanation(quote);
  const isServed = quote.options.length > 0;
  const unservedTitle = t('unserved.title', {
    country: getCountryName(quote.destination_code, language),
  });
  useAnnouncement(isServed ? t('options') : unservedTitle);

  function selectMode(mode: Mode) {
    playHaptic('selection');
    onSelect(mode, quote);
  }

  return (
    <>
      {isServed ? (
        <>
          <Banner icon={Box} message={weightExplanation} />
          <SectionHeader
            title={t('options')}
            trailing={<StatusChip label={t('common:estimate')} />}
          />
        </>
      ) : (
        <EmptyState
          isCompact
          mood="concerned"
          title={unservedTitle}
          message={t('unserved.message')}
          action={{
            label: t('unserved.action'),
            icon: Headset,
            onPress: () => router.push('/contact'),
          }}
        />
      )}
      <View role={selectedMode === undefined ? undefined : 'radiogroup'} className="gap-2.5">
        {zMode.options.map((mode, index) => {
          const option = quote.options.find((candidate) => candidate.mode === mode);
          return (
            <Appear key={mode} index={index}>
              {option ? (
                <QuoteOptionCard
                  option={option}
                  isSelected={selectedMode === undefined ? undefined : mode === selectedMode}
                  onPress={() => selectMode(mode)}
                />
              ) : (
                <UnavailableModeCard mode={mode} />
              )}
            </Appear>
          );
        })}
      </View>
      {isServed && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('disclaimer')}
        </Text>
      )}
    </>
  );
}
