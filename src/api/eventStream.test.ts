/** Runs on React Native's own XMLHttpRequest, with each test scripting the native events. */
import { z } from 'zod';

import { setWritesBlocked } from './client';
import { readEventStream } from './eventStream';

const REQUEST_ID = 1;
const mockNativeListeners = new Map<string, (values: unknown[]) => void>();
const mockNetworking = {
  addListener(type: string, listener: (values: unknown[]) => void) {
    mockNativeListeners.set(type, listener);
    return { remove: () => mockNativeListeners.delete(type) };
  },
  sendRequest: jest.fn((...parameters) => parameters[8](REQUEST_ID)),
  abortRequest: jest.fn(),
};
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({ default: mockNetworking }));

const emit = (type: string, ...values: unknown[]) =>
  mockNativeListeners.get(type)?.([REQUEST_ID, ...values]);
const receiveHeaders = (status = 200) => emit('didReceiveNetworkResponse', status, {}, '');
const receiveText = (text: string) => emit('didReceiveNetworkIncrementalData', text, 0, -1);
const endResponse = (error = '') => emit('didCompleteNetworkResponse', error, false);

const ITEM_FRAME = 'event: item\ndata: {"name":" Được gửi"}\n\n';
const DONE_FRAME = 'event: done\ndata: {}\n\n';
const ITEM_EVENT = { type: 'item', data: { name: ' Được gửi' } };

function startStream(signal?: AbortSignal) {
  const onEvent = jest.fn();
  const onUploadProgress = jest.fn();
  const schemas = { item: z.object({ name: z.string() }) };
  const options = { path: '/scans', body: { id: 'a' }, schemas, onEvent, onUploadProgress, signal };
  return { result: readEventStream(options), onEvent, onUploadProgress };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setWritesBlocked(false);
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
});

test('an event is delivered before the stream ends', () => {
  const { onEvent } = startStream();
  receiveHeaders();
  receiveText(ITEM_FRAME);
  expect(onEvent.mock.calls).toEqual([[ITEM_EVENT]]);
});

test('events split into single characters are each delivered once', async () => {
  const { result, onEvent } = startStream();
  receiveHeaders();
  [...(ITEM_FRAME + ITEM_FRAME + DONE_FRAME)].forEach(receiveText);
  await result;
  expect(onEvent.mock.calls).toEqual([[ITEM_EVENT], [ITEM_EVENT]]);
});

test('a stream that ends before its final event fails, with no second POST', async () => {
  const { result } = startStream();
  receiveHeaders();
  receiveText(ITEM_FRAME);
  endResponse();
  jest.advanceTimersByTime(60_000);
  await expect(result).rejects.toMatchObject({ code: 'interrupted' });
  expect(mockNetworking.sendRequest).toHaveBeenCalledTimes(1);
});

test('a refusal reports its status and code', async () => {
  const { result } = startStream();
  receiveHeaders(429);
  receiveText('{"code":"scan_rate_limited"}');
  endResponse();
  await expect(result).rejects.toMatchObject({ status: 429, code: 'scan_rate_limited' });
});

test('a connection failure reads as offline', async () => {
  const { result } = startStream();
  endResponse('Could not connect to the server.');
  await expect(result).rejects.toMatchObject({ code: 'offline' });
});

test('20 s without data fails with timeout', async () => {
  const { result } = startStream();
  receiveHeaders();
  jest.advanceTimersByTime(20_000);
  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('heartbeats keep a stream open for longer than 20 s', async () => {
  const { result } = startStream();
  receiveHeaders();
  for (let heartbeatCount = 0; heartbeatCount < 6; heartbeatCount += 1) {
    jest.advanceTimersByTime(19_000);
    receiveText(': heartbeat\n\n');
  }
  receiveText(DONE_FRAME);
  await expect(result).resolves.toBeUndefined();
});

test('an event that its schema rejects fails with invalid_response', async () => {
  const { result } = startStream();
  receiveHeaders();
  receiveText('event: item\ndata: {"name":1}\n\n');
  await expect(result).rejects.toMatchObject({ code: 'invalid_response' });
});

test('upload progress is reported as a fraction', () => {
  const { onUploadProgress } = startStream();
  emit('didSendNetworkData', 250, 1000);
  expect(onUploadProgress).toHaveBeenCalledWith(0.25);
});

test('an abort cancels the native request and resolves', async () => {
  const controller = new AbortController();
  const { result } = startStream(controller.signal);
  controller.abort();
  await result;
  expect(mockNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('a blocked write opens no stream', async () => {
  setWritesBlocked(true);
  await expect(startStream().result).rejects.toMatchObject({ code: 'offline' });
  expect(mockNetworking.sendRequest).not.toHaveBeenCalled();
});
