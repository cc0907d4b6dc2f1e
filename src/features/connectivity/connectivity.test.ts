import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { listDestinations, requestCode } from '@/api/generated';

import { reportNetInfoState, setAirplaneMode } from '../../../tests/support/device';
import { installStubServer, sendJson } from '../../../tests/support/stubServer';
import { probeServer, startConnectivityMonitor, useIsOffline } from './connectivity';

const server = installStubServer();

function renderIsOffline() {
  return renderHook(() => {
    useEffect(() => startConnectivityMonitor(), []);
    return useIsOffline();
  }).result;
}

beforeEach(() => {
  server.respond = (response) => sendJson(response, 200, { items: [] });
});

test('airplane mode blocks writes', async () => {
  const isOffline = renderIsOffline();
  await setAirplaneMode(true);
  await waitFor(() => expect(isOffline.current).toBe(true));

  const send = jest.spyOn(XMLHttpRequest.prototype, 'send');
  const result = requestCode({ body: { email: 'an@example.com' } });
  await expect(result).rejects.toMatchObject({ code: 'offline' });
  expect(send).not.toHaveBeenCalled();
  send.mockRestore();
});

test('a 5xx raises Offline, which clears when the server is ready again', async () => {
  const isOffline = renderIsOffline();
  server.respond = (response) => sendJson(response, 503, { code: 'service_unavailable' });
  await act(() => expect(listDestinations()).rejects.toMatchObject({ status: 503 }));
  expect(isOffline.current).toBe(true);

  server.respond = (response) => sendJson(response, 200, {});
  await waitFor(() => expect(isOffline.current).toBe(false));
});

test('an endpoint that keeps failing on a ready server raises Offline only once', async () => {
  const isOffline = renderIsOffline();
  server.respond = (response) => sendJson(response, response.req.url === '/readyz' ? 200 : 500, {});
  const failRequest = () =>
    act(() => expect(listDestinations()).rejects.toMatchObject({ status: 500 }));
  await failRequest();
  await act(probeServer);

  await failRequest();

  expect(isOffline.current).toBe(false);
});

test('a server that fails again right after its recovery raises Offline', async () => {
  const isOffline = renderIsOffline();
  await setAirplaneMode(true);
  await waitFor(() => expect(isOffline.current).toBe(true));
  await setAirplaneMode(false);
  await waitFor(() => expect(isOffline.current).toBe(false));

  server.respond = (response) => sendJson(response, 503, {});
  await act(() => expect(listDestinations()).rejects.toMatchObject({ status: 503 }));

  await waitFor(() => expect(isOffline.current).toBe(true));
});

test('a 4xx does not raise Offline', async () => {
  const isOffline = renderIsOffline();
  server.respond = (response) => sendJson(response, 404, { code: 'not_found' });
  await act(() => expect(listDestinations()).rejects.toMatchObject({ status: 404 }));
  expect(isOffline.current).toBe(false);
});

test('the app stays online when NetInfo reports offline while the API answers', async () => {
  const isOffline = renderIsOffline();
  await reportNetInfoState(false);
  await waitFor(() => expect(server.requests).toMatchObject([{ url: '/readyz' }]));
  await act(() => listDestinations());
  expect(isOffline.current).toBe(false);
});
