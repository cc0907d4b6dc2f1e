import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { getProfile, type Session } from '@/api/generated';
import { queryClient, transientQueryOptions } from '@/features/query/queryClient';

import { createTestServices } from '../../../tests/support/services';
import { installStubServer, sendJson } from '../../../tests/support/stubServer';
import { createUserStore } from './createUserStore';
import { initializeSession, signOut, startSession, useSession } from './session';

const server = installStubServer();
const services = createTestServices();
const useDraft = createUserStore(
  { note: '' },
  { name: 'draft', schema: z.object({ note: z.string() }) },
);
const session: Session = {
  token: 'token-1',
  user: {
    id: randomUUID(),
    email: 'an@example.com',
    email_verified: true,
    full_name: 'An',
    phone: '+84905550172',
    role: 'sender',
    language: 'vi',
    has_password: true,
    needs_current_password: true,
    created_at: '2027-01-08T02:12:00Z',
  },
};
let releaseSession: () => void;

async function restart(): Promise<void> {
  releaseSession();
  releaseSession = initializeSession(services);
  await waitFor(() => expect(useSession.getState().isRestored).toBe(true));
}

beforeEach(async () => {
  server.respond = (response) => response.writeHead(204).end();
  releaseSession = initializeSession(services);
  await startSession(session);
});
afterEach(() => releaseSession());

describe('a restart', () => {
  test('restores the user without a request', async () => {
    await restart();
    expect(useSession.getState().user).toEqual(session.user);
    expect(server.requests).toEqual([]);
  });

  test('restores a user store', async () => {
    useDraft.setState({ note: 'Áo len' });
    await restart();
    expect(useDraft.getState()).toEqual({ note: 'Áo len' });
  });

  test('restores a query that was only seeded', async () => {
    queryClient.setQueryData(['orders', 'detail', 'a'], { code: 'UC-1' });
    await restart();
    expect(queryClient.getQueryData(['orders', 'detail', 'a'])).toEqual({ code: 'UC-1' });
  });

  test('drops a transient query', async () => {
    await queryClient.fetchQuery({
      ...transientQueryOptions,
      queryKey: ['places'],
      queryFn: () => [],
    });
    await restart();
    expect(queryClient.getQueryData(['places'])).toBeUndefined();
  });

  test('keeps the first pages of a list above 1 MB', async () => {
    const page = 'ệ'.repeat(100_000);
    queryClient.setQueryData(['orders'], { pages: Array(4).fill(page), pageParams: [0, 1, 2, 3] });
    await restart();
    expect(queryClient.getQueryData(['orders'])).toMatchObject({ pageParams: [0, 1] });
  });

  test('deletes a token that outlived an uninstall', async () => {
    await AsyncStorage.removeItem('session-user');
    await restart();
    expect(await services.tokenStore.getToken()).toBeNull();
  });
});

describe('signOut', () => {
  test('revokes the session on the server', async () => {
    await signOut();
    expect(server.requests).toMatchObject([
      { url: '/auth/sign-out', headers: { authorization: 'Bearer token-1' } },
    ]);
  });

  test("leaves none of the user's data, even when the server is down", async () => {
    server.respond = (response) => response.writeHead(503).end();
    await services.push.register();
    useDraft.setState({ note: 'Áo len' });
    queryClient.setQueryData(['orders'], []);

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(useDraft.getState()).toEqual({ note: '' });
    expect(services.push.token).toBeNull();
  });

  test('deletes the photos and documents on the device', async () => {
    const deleteTemporaryFiles = jest.spyOn(services.system, 'deleteTemporaryFiles');
    await signOut();
    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });
});

test('a 401 ends the session', async () => {
  server.respond = (response) => sendJson(response, 401, { code: 'unauthenticated' });
  await expect(getProfile()).rejects.toMatchObject({ status: 401 });
  await waitFor(() => expect(useSession.getState().user).toBeNull());
});
