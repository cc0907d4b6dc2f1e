import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckedItem } from '@/api/generated';
import { CheckedItemCard } from '@/components/customs/CheckedItemCard';
import { ProhibitedBanner } from '@/components/customs/ProhibitedBanner';
import { Appear } from '@/components/ui/Appear';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { countVerdict, sortByStrictness } from '@/domain/customs/verdicts';
import { setItemText } from '@/features/scan/scanInput';
import { useNameCheck } from '@/features/scan/useNameCheck';

import { ItemListField } from './ItemListField';
import { ReferenceNote } from './ReferenceNote';
import { ResultActions } from './ResultActions';
import { VerdictSummary } from './VerdictSummary';

interface NameCheckProps {
  destinationCode: string;
  /** Called at each edit, to point out a missing destination. */
  validateDestination: () => void;
}

export function NameCheck({ destinationCode, validateDestination }: NameCheckProps) {
  const { t } = useTranslation('scan');
  const {
    text,
    isTooLong,
    data: items,
    error,
    isFetching,
    refetch,
  } = useNameCheck(destinationCode);
  useAnnouncement(error ? t('names.failed') : undefined);
  useAnnouncement(items?.length === 0 ? t('names.noItems.title') : undefined);

  function changeText(nextText: string) {
    setItemText(nextText);
    validateDestination();
  }

  function renderResult() {
    if (items?.length) {
      // Dimmed while the verdicts describe an earlier text.
      return (
        <View aria-busy={isFetching} className="gap-3" style={{ opacity: isFetching ? 0.5 : 1 }}>
          <CheckedItems items={items} destinationCode={destinationCode} />
        </View>
      );
    }
    if (isFetching) return <SkeletonCards count={2} />;
    if (error) {
      return <ErrorState isCompact title={t('names.failed')} error={error} onRetry={refetch} />;
    }
    const state = items ? 'noItems' : 'empty';
    return (
      <EmptyState
        isCompact
        title={t(`names.${state}.title`)}
        message={t(`names.${state}.message`)}
      />
    );
  }

  return (
    <>
      <ItemListField text={text} isTooLong={isTooLong} onChange={changeText} />
      {renderResult()}
    </>
  );
}

/** Memoised, so that a keystroke renders no card. */
const CheckedItems = memo(function CheckedItems({
  items,
  destinationCode,
}: {
  items: CheckedItem[];
  destinationCode: string;
}) {
  const { t } = useTranslation('scan');
  return (
    <>
      <ProhibitedBanner count={countVerdict(items, 'prohibited')} countryCode={destinationCode} />
      <Card>
        <VerdictSummary items={items} />
      </Card>
      {sortByStrictness(items).map((item, index) => (
        <Appear key={index}>
          <CheckedItemCard item={item} />
        </Appear>
      ))}
      <ReferenceNote />
      <Button
        variant="text"
        size="small"
        label={t('names.clear')}
        onPress={() => setItemText('')}
      />
    </>
  );
});

export function NameCheckActions({ destinationCode }: { destinationCode: string }) {
  const { goods, data: items } = useNameCheck(destinationCode);
  return (
    <ResultActions
      destinationCode={destinationCode}
      subject={{ goods }}
      isDisabled={!items?.length}
    />
  );
}
