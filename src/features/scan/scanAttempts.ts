import { randomUUID } from 'expo-crypto';

import { toApiError } from '@/api/ApiError';
import { readEventStream, type StreamEvent } from '@/api/eventStream';
import type { CargoScan, ScanItem } from '@/api/generated';
import { zCargoScan, zScanItem, zStreamFailure } from '@/api/generated/zod.gen';
import type { Photo, PhotoService } from '@/device/services';
import { queryClient } from '@/features/query/queryClient';
import { createUserStore } from '@/features/session/createUserStore';

import { getScanQuery, SCAN_LIST_KEY } from './scanQueries';

const EVENT_SCHEMAS = {
  started: zCargoScan,
  item: zScanItem,
  done: zCargoScan,
  failed: zStreamFailure,
};

/** This device's latest POST of a scan. It is kept outside the screen, which may close meanwhile. */
export interface ScanAttempt {
  destinationCode: string;
  /** Absent when a scan from the history is retried. */
  photo?: Photo;
  phase: 'uploading' | 'analysing' | 'ended';
  /** True once the server holds the photo. */
  isStored: boolean;
  uploadedFraction: number;
  items: ScanItem[];
  errorCode?: string;
}

type ScanRequest = Pick<ScanAttempt, 'destinationCode' | 'photo' | 'isStored'>;

/** The attempts by scan id. */
export const useScanAttempts = createUserStore<Partial<Record<string, ScanAttempt>>>({});

function updateAttempt(
  id: string,
  getChanges: (attempt: ScanAttempt) => Partial<ScanAttempt>,
): void {
  const attempt = useScanAttempts.getState()[id];
  if (attempt) useScanAttempts.setState({ [id]: { ...attempt, ...getChanges(attempt) } });
}

function cacheScan(scan: CargoScan): void {
  queryClient.setQueryData(getScanQuery(scan.id).queryKey, scan);
  void queryClient.invalidateQueries({ queryKey: SCAN_LIST_KEY });
}

function applyEvent(id: string, event: StreamEvent<typeof EVENT_SCHEMAS>): void {
  switch (event.type) {
    case 'started':
      cacheScan(event.data);
      return updateAttempt(id, () => ({ phase: 'analysing', isStored: true }));
    case 'item':
      return updateAttempt(id, ({ items }) => ({ items: [...items, event.data] }));
    case 'done':
      return cacheScan(event.data);
    case 'failed':
      return updateAttempt(id, () => ({ errorCode: event.data.code }));
  }
}

async function createBody(photos: PhotoService, id: string, request: ScanRequest) {
  const body = new FormData();
  body.append('id', id);
  body.append('destination_code', request.destinationCode);
  if (request.photo && !request.isStored) await photos.appendToForm(body, 'image', request.photo);
  return body;
}

/** Posts scan `id` and records its progress. The server replays or restarts an id that it knows. */
export async function submitScan(
  photos: PhotoService,
  id: string,
  request: ScanRequest,
): Promise<void> {
  const previousAttempt = useScanAttempts.getState()[id];
  if (previousAttempt && previousAttempt.phase !== 'ended') return;
  useScanAttempts.setState({
    [id]: { ...request, phase: 'uploading', uploadedFraction: 0, items: [] },
  });

  // Sign-out empties the store; later events must not reach the next user's cache.
  const controller = new AbortController();
  const unsubscribe = useScanAttempts.subscribe((attempts) => {
    if (!attempts[id]) controller.abort();
  });

  try {
    await readEventStream({
      path: '/scans',
      body: await createBody(photos, id, request),
      schemas: EVENT_SCHEMAS,
      signal: controller.signal,
      onUploadProgress: (uploadedFraction) => updateAttempt(id, () => ({ uploadedFraction })),
      onEvent: (event) => applyEvent(id, event),
    });
  } catch (error) {
    const { code } = toApiError(error);
    // The server finishes a scan whose connection was cut, so polling decides its outcome.
    updateAttempt(id, ({ phase }) =>
      phase === 'analysing' && code !== 'timeout' ? {} : { errorCode: code },
    );
  } finally {
    unsubscribe();
    updateAttempt(id, () => ({ phase: 'ended' }));
  }
}

function isUnsent(attempt: ScanAttempt | undefined): boolean {
  return attempt?.phase === 'ended' && !attempt.isStored;
}

/** Starts a scan and returns its id. Attempts whose upload failed are discarded. */
export function startScan(photos: PhotoService, destinationCode: string, photo: Photo): string {
  const id = randomUUID();
  useScanAttempts.setState(
    (attempts) =>
      Object.fromEntries(Object.entries(attempts).filter(([, attempt]) => !isUnsent(attempt))),
    true,
  );
  void submitScan(photos, id, { destinationCode, photo, isStored: false });
  return id;
}

/** The scan whose upload failed, which the history therefore lacks. */
export function useUnsentScanId(): string | undefined {
  return useScanAttempts((attempts) => Object.keys(attempts).find((id) => isUnsent(attempts[id])));
}
