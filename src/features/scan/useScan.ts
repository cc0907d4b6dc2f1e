import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toApiError } from '@/api/ApiError';
import type { CargoScan, ScanItem, ScanStatus } from '@/api/generated';
import { getMediaSource } from '@/api/media';
import { useServices } from '@/device/services';

import { submitScan, useScanAttempts, type ScanAttempt } from './scanAttempts';
import { getScanQuery, isScanRunning } from './scanQueries';

export interface ScanProgress {
  status: ScanStatus;
  destinationCode: string;
  uploadedFraction: number;
  items: ScanItem[];
  /** The cause of a `failed` status. */
  errorCode?: string;
}

/** An open stream decides the status, then a finished scan, then whichever failure is known. */
function getProgress(
  attempt: ScanAttempt | undefined,
  storedScan: CargoScan | undefined,
  fetchError: Error | null,
): ScanProgress | undefined {
  if (attempt && attempt.phase !== 'ended') return { ...attempt, status: attempt.phase };
  if (!storedScan) return attempt && { ...attempt, status: 'failed' };

  const { status, destination_code: destinationCode, items } = storedScan;
  const progress = { status, destinationCode, items, uploadedFraction: 1 };
  if (status === 'done') return progress;

  const pollErrorCode =
    fetchError && isScanRunning(storedScan) ? toApiError(fetchError).code : undefined;
  const errorCode = attempt?.errorCode ?? pollErrorCode ?? storedScan.error_code;
  return {
    ...progress,
    status: errorCode ? 'failed' : status,
    items: attempt && attempt.items.length > items.length ? attempt.items : items,
    errorCode,
  };
}

/** Follows scan `id` by its stream while this device has one open, and otherwise by polling. */
export function useScan(id: string) {
  const { photos } = useServices();
  const attempt = useScanAttempts((attempts) => attempts[id]);
  const query = useQuery({
    ...getScanQuery(id),
    enabled: !attempt || (attempt.phase === 'ended' && attempt.isStored),
  });
  const scan = getProgress(attempt, query.data, query.error);

  const photo = attempt?.photo;
  const imagePath = photo ? undefined : query.data?.image_path;
  const imageSource = useMemo(
    () => (imagePath ? getMediaSource(imagePath) : { uri: photo?.uri }),
    [imagePath, photo],
  );

  function retryScan() {
    if (!scan) return;
    const isStored = query.data !== undefined;
    void submitScan(photos, id, { destinationCode: scan.destinationCode, photo, isStored });
  }

  return { scan, imageSource, retryScan, error: query.error, refetch: query.refetch };
}
