import type { ImageSource } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckedItemCard } from '@/components/customs/CheckedItemCard';
import { ProhibitedBanner } from '@/components/customs/ProhibitedBanner';
import { Appear } from '@/components/ui/Appear';
import { Card } from '@/components/ui/Card';
import { playHaptic } from '@/components/ui/haptics';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonCards } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { countVerdict, getStrictestVerdict, sortByStrictness } from '@/domain/customs/verdicts';
import { isScanRunning } from '@/features/scan/scanQueries';
import type { ScanProgress } from '@/features/scan/useScan';
import { translateError } from '@/i18n/translateError';

import { ReferenceNote } from './ReferenceNote';
import { ScanPhoto } from './ScanPhoto';
import { VerdictSummary } from './VerdictSummary';

/** Upload, analysis, items found, finished. */
const STAGE_COUNT = 4;

export function ScanResult({
  scan,
  imageSource,
}: {
  scan: ScanProgress;
  imageSource: ImageSource;
}) {
  const { t } = useTranslation('scan');
  const { status, items } = scan;
  const isRunning = isScanRunning(scan);
  useOutcomeHaptic(scan);

  return (
    <>
      <View className="overflow-hidden rounded-card border border-border bg-surface">
        <ScanPhoto source={imageSource} isRunning={isRunning} isExpanded={items.length === 0} />
        <View className="p-3.5">
          {isRunning && <RunningStatus scan={scan} />}
          {status === 'done' && <VerdictSummary items={items} />}
          {status === 'failed' && <FailedStatus errorCode={scan.errorCode} />}
        </View>
      </View>
      <ProhibitedBanner
        count={countVerdict(items, 'prohibited')}
        countryCode={scan.destinationCode}
      />
      {status === 'failed' && items.length > 0 && <SectionHeader title={t('result.partial')} />}
      {(isRunning ? items : sortByStrictness(items)).map((item) => (
        <Appear key={item.id}>
          <CheckedItemCard item={item} />
        </Appear>
      ))}
      {isRunning && <SkeletonCards count={items.length > 0 ? 1 : 2} />}
      {!isRunning && items.length > 0 && <ReferenceNote />}
    </>
  );
}

export function ScanResultSkeleton() {
  return (
    <>
      <Card className="gap-3">
        <Skeleton height={120} />
        <Skeleton width="60%" height={16} />
        <Skeleton width="40%" />
      </Card>
      <SkeletonCards count={3} />
    </>
  );
}

/** Plays when a scan ends in view. The red banner has its own haptic for a prohibited item. */
function useOutcomeHaptic(scan: ScanProgress): void {
  const isRunning = isScanRunning(scan);
  const wasRunningRef = useRef(false);
  const playOutcome = useEffectEvent(() => {
    if (scan.status === 'failed') playHaptic('error');
    else if (getStrictestVerdict(scan.items) !== 'prohibited') playHaptic('success');
  });

  useEffect(() => {
    if (wasRunningRef.current && !isRunning) playOutcome();
    wasRunningRef.current = isRunning;
  }, [isRunning]);
}

function RunningStatus({ scan: { status, items, uploadedFraction } }: { scan: ScanProgress }) {
  const { t } = useTranslation(['scan', 'common']);
  const isUploading = status === 'uploading';
  const title = t(isUploading ? 'status.uploading' : 'status.analysing');
  const lastItem = items.at(-1);
  const analysisStage = lastItem ? 3 : 2;
  useAnnouncement(
    lastItem ? `${lastItem.name}: ${t(`common:verdict.${lastItem.verdict}`)}` : title,
  );

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {isUploading && `${Math.round(uploadedFraction * 100)}%`}
          {lastItem && t('result.itemCount', { count: items.length })}
        </Text>
      </View>
      <ProgressBar
        label={title}
        value={isUploading ? uploadedFraction : analysisStage}
        segmentCount={STAGE_COUNT}
      />
    </View>
  );
}

function FailedStatus({ errorCode }: { errorCode: string | undefined }) {
  const { t } = useTranslation('scan');
  const title = t('status.failed');
  const message = translateError(errorCode);
  useAnnouncement(`${title}. ${message}`);
  return (
    <View accessible role="alert">
      <RowContent
        leading={<IconTile icon={CircleAlert} tone="danger" />}
        title={title}
        subtitle={message}
      />
    </View>
  );
}
