import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zUuid } from '@/api/generated/zod.gen';
import { CameraCapture } from '@/components/photo/CameraCapture';
import { DestinationBadge } from '@/components/scan/DestinationBadge';
import { ResultActions } from '@/components/scan/ResultActions';
import { RetryActions } from '@/components/scan/RetryActions';
import { ScanResult, ScanResultSkeleton } from '@/components/scan/ScanResult';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { usePhotoScan } from '@/features/scan/usePhotoScan';
import { useScan } from '@/features/scan/useScan';

/** A malformed id becomes one that no scan has, so the server answers "not found". */
const paramsSchema = z.object({ id: zUuid.catch('00000000-0000-0000-0000-000000000000') });

export default function ScanResultScreen() {
  const { t } = useTranslation('scan');
  const { id } = paramsSchema.parse(useLocalSearchParams());
  const { scan, imageSource, retryScan, error, refetch } = useScan(id);
  const retake = usePhotoScan(scan?.destinationCode ?? '', (scanId) =>
    router.setParams({ id: scanId }),
  );

  if (!scan) {
    return (
      <Screen title={t('result.title')} onBack={router.back}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ScanResultSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('result.title')}
      onBack={router.back}
      actions={<DestinationBadge countryCode={scan.destinationCode} />}
      footer={
        scan.status === 'failed' ? (
          <RetryActions
            errorCode={scan.errorCode}
            onRetry={retryScan}
            onRetake={retake.openCamera}
          />
        ) : (
          <ResultActions
            destinationCode={scan.destinationCode}
            subject={{ scanId: id }}
            isDisabled={scan.status !== 'done'}
          />
        )
      }
    >
      <ScanResult scan={scan} imageSource={imageSource} />
      <CameraCapture {...retake.cameraProps} />
    </Screen>
  );
}
