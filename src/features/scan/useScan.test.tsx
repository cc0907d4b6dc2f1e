import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import type { PropsWithChildren } from 'react';

import type { CargoScan, ScanItem } from '@/api/generated';
import { ServicesContext } from '@/device/services';
import { queryClient } from '@/features/query/queryClient';
import { userStorage } from '@/features/session/userStorage';

import { createTestServices } from '../../../tests/support/services';
import { installStubServer, sendJson } from '../../../tests/support/stubServer';
import { startScan, useUnsentScanId } from './scanAttempts';
import { useScan } from './useScan';

const server = installStubServer();
const services = createTestServices();
const photo = services.photos.gallerySelection[0]!;
const sweater: ScanItem = {
  id: randomUUID(),
  scan_id: randomUUID(),
  name: 'Áo len',
  category: 'clothing',
  verdict: 'allowed',
  note: '',
};

let id: string;
/** The response to the latest POST /scans, which each test writes to. */
let stream: ServerResponse | undefined;
let respondToPoll: (response: ServerResponse) => void;

function createScan(overrides: Partial<CargoScan> = {}): CargoScan {
  return {
    id,
    destination_code: 'JP',
    image_path: 'photo.jpg',
    status: 'analysing',
    has_prohibited: false,
    items: [],
    created_at: '2027-01-08T02:12:00Z',
    ...overrides,
  };
}

function wrapper({ children }: PropsWithChildren) {
  return (
    <QueryClientProvider client={queryClient}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </QueryClientProvider>
  );
}

function sendEvent(type: string, data: object): void {
  stream?.write(`event: ${type}\ndata: ${JSON.stringify(data)}\n\n`);
}

async function waitForUpload(): Promise<ServerResponse> {
  await waitFor(() => expect(stream).toBeDefined());
  return stream!;
}

const renderScan = () => renderHook(() => useScan(id), { wrapper });

/** Renders a scan whose stream is open and has delivered one allowed item. */
async function renderRunningScan() {
  const view = renderScan();
  (await waitForUpload()).writeHead(200, { 'Content-Type': 'text/event-stream' });
  sendEvent('started', createScan());
  sendEvent('item', sweater);
  await waitFor(() => expect(view.result.current.scan?.items).toEqual([sweater]));
  return view;
}

beforeEach(() => {
  stream = undefined;
  respondToPoll = (response) => sendJson(response, 200, createScan());
  server.respond = (response, request) => {
    if (request.method === 'POST') stream = response;
    else respondToPoll(response);
  };
  userStorage.close();
  id = startScan(services.photos, 'JP', photo);
});
afterEach(() => queryClient.clear());

test('an item is shown while the stream is still open', async () => {
  const { result } = await renderRunningScan();
  expect(result.current.scan?.status).toBe('analysing');
});

test('a failure after only allowed items is a failed scan', async () => {
  const { result } = await renderRunningScan();
  sendEvent('failed', { code: 'model_timeout' });
  await waitFor(() =>
    expect(result.current.scan).toMatchObject({ status: 'failed', errorCode: 'model_timeout' }),
  );
});

test('a scan finishes after its screen has closed', async () => {
  (await renderRunningScan()).unmount();
  sendEvent('done', createScan({ status: 'done', items: [sweater] }));
  respondToPoll = () => {};
  const { result } = renderScan();
  await waitFor(() => expect(result.current.scan?.status).toBe('done'));
});

test('a cut stream is completed by polling, without a second POST', async () => {
  const { result } = await renderRunningScan();
  respondToPoll = (response) =>
    sendJson(response, 200, createScan({ status: 'done', items: [sweater] }));
  stream?.end();
  await waitFor(() => expect(result.current.scan?.status).toBe('done'));
  expect(server.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
});

test('a cut stream is a failed scan while polling fails too', async () => {
  const { result } = await renderRunningScan();
  respondToPoll = (response) => sendJson(response, 503, {});
  stream?.end();
  await waitFor(() =>
    expect(result.current.scan).toMatchObject({ status: 'failed', errorCode: 'offline' }),
  );
});

test('a stream without data for 20 s is a failed scan', async () => {
  const { result } = await renderRunningScan();
  jest.useFakeTimers();
  sendEvent('item', { ...sweater, id: randomUUID() });
  await waitFor(() => expect(result.current.scan?.items).toHaveLength(2), { interval: 1 });
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  jest.useRealTimers();
  expect(result.current.scan).toMatchObject({ status: 'failed', errorCode: 'timeout' });
});

test('Retry after a refused upload posts the same id with the photo', async () => {
  const { result } = renderScan();
  sendJson(await waitForUpload(), 429, { code: 'scan_rate_limited' });
  await waitFor(() => expect(result.current.scan?.errorCode).toBe('scan_rate_limited'));
  act(() => result.current.retryScan());
  await waitFor(() => expect(server.requests).toHaveLength(2));
  expect(server.requests[1]?.body).toMatch(new RegExp(`${id}[^]*name="image"`));
});

test('a refused upload stays reachable as the unsent scan', async () => {
  const { result } = renderHook(useUnsentScanId);
  sendJson(await waitForUpload(), 503, {});
  await waitFor(() => expect(result.current).toBe(id));
});

test('sign-out closes the stream', async () => {
  (await renderRunningScan()).unmount();
  userStorage.close();
  await waitFor(() => expect(stream?.closed).toBe(true));
});
