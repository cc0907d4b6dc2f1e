import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { openScan, openScanHistory } from '@/features/scan/scanNavigation';
import { useScanList } from '@/features/scan/scanQueries';

import { ScanRow } from './ScanRow';

const RECENT_SCAN_COUNT = 3;

/** Shows no scans after a failed load; the history screen has the error and its Retry. */
export function RecentScans() {
  const { t } = useTranslation('scan');
  const { data: scans = [], isPending, isSuccess } = useScanList();

  return (
    <>
      {isPending && <SkeletonCards count={1} />}
      {isSuccess && scans.length === 0 && (
        <EmptyState
          isCompact
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      )}
      {scans.length > 0 && (
        <SectionHeader
          title={t('history.recent')}
          trailing={
            <Button
              variant="text"
              size="small"
              label={t('history.seeAll')}
              onPress={openScanHistory}
            />
          }
        />
      )}
      {scans.slice(0, RECENT_SCAN_COUNT).map((scan) => (
        <ScanRow key={scan.id} scan={scan} onPress={() => openScan(scan.id)} />
      ))}
    </>
  );
}
