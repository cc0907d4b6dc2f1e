import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CargoScan } from '@/api/generated';
import { getMediaSource } from '@/api/media';
import { VerdictChip } from '@/components/customs/VerdictChip';
import { PhotoViewer } from '@/components/photo/PhotoViewer';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { sortByStrictness } from '@/domain/customs/verdicts';

/** The sender's photo, and the verdict of each item in it. */
export function LinkedScan({ scan }: { scan: CargoScan }) {
  const { t } = useTranslation(['orders', 'scan']);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const source = useMemo(() => getMediaSource(scan.image_path), [scan.image_path]);
  return (
    <>
      <SectionHeader title={t('goods.scanTitle')} />
      <Card className="gap-3">
        <Pressable
          role="button"
          aria-label={t('scan:photo.open')}
          onPress={() => setIsViewerOpen(true)}
          className="active:opacity-70"
        >
          <Image
            source={source}
            accessibilityLabel=""
            className="h-48 w-full rounded-tile bg-surface-muted"
          />
        </Pressable>
        {sortByStrictness(scan.items).map((item, index) => (
          <View key={index} accessible>
            <RowContent title={item.name} trailing={<VerdictChip verdict={item.verdict} />} />
          </View>
        ))}
      </Card>
      <PhotoViewer
        source={isViewerOpen ? source : undefined}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}
