import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CargoScan } from '@/api/generated';
import { ScanRow } from '@/components/scan/ScanRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { getCountryName } from '@/domain/country';
import { useScanList } from '@/features/scan/scanQueries';
import { useLanguage } from '@/i18n/useLanguage';

interface ScanLinkProps {
  destinationCode: string;
  isLinked: boolean;
  /** The linked scan, once it has loaded. */
  scan: CargoScan | undefined;
  onChange: (scanId: string | undefined) => void;
}

export function ScanLink({ destinationCode, isLinked, scan, onChange }: ScanLinkProps) {
  const { t } = useTranslation('booking');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectScan(scanId: string) {
    setIsPickerOpen(false);
    onChange(scanId);
  }

  return (
    <>
      {isLinked ? (
        <>
          <SectionHeader
            title={t('scan.linked')}
            trailing={
              <Button
                variant="text"
                size="small"
                label={t('scan.unlink')}
                onPress={() => onChange(undefined)}
              />
            }
          />
          {scan && <ScanRow scan={scan} />}
        </>
      ) : (
        <ListCard>
          <ListRow
            title={t('scan.link')}
            subtitle={t('scan.linkHint')}
            leading={<IconTile icon={ScanLine} tone="primary" />}
            accessibilityLabel={t('scan.link')}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListCard>
      )}
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title={t('scan.link')}>
        <LinkableScans destinationCode={destinationCode} onSelect={selectScan} />
      </Sheet>
    </>
  );
}

interface LinkableScansProps {
  destinationCode: string;
  onSelect: (scanId: string) => void;
}

/** Only the newest page is offered: an older scan shows a parcel that has already left. */
function LinkableScans({ destinationCode, onSelect }: LinkableScansProps) {
  const { t } = useTranslation('booking');
  const country = getCountryName(destinationCode, useLanguage());
  const { data, error, refetch } = useScanList(destinationCode);
  const scans = data?.filter(({ status }) => status === 'done');

  if (!scans) {
    return error ? (
      <ErrorState isCompact error={error} onRetry={refetch} />
    ) : (
      <SkeletonCards count={2} />
    );
  }
  if (scans.length === 0) {
    return (
      <EmptyState isCompact title={t('scan.empty', { country })} message={t('scan.emptyHint')} />
    );
  }
  return scans.map((scan) => (
    <ScanRow key={scan.id} scan={scan} onPress={() => onSelect(scan.id)} />
  ));
}
