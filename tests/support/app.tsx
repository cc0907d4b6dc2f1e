/** Runs the real routes with the dev fakes, against the test server. */
import { act, waitFor } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import type { Session } from '@/api/generated';
import { ServicesContext } from '@/device/services';
import { initializeSession, startSession } from '@/features/session/session';

import type { FakeServices } from '../../dev/fakes/services';
import './device';
import { createTestServices } from './services';

interface LaunchOptions {
  /** Stored before the launch, as after an earlier sign-in. Without it the app is signed out. */
  session?: Session;
  url?: string;
  /** Pass these to configure a fake before the launch. */
  services?: FakeServices;
}

export interface TestApp {
  services: FakeServices;
  waitForPathname(expectedPathname: string): Promise<void>;
  /** Closes the app and keeps its storage. */
  close(): Promise<void>;
  /** A cold start with the same storage and fakes. */
  restart(url?: string): Promise<void>;
}

async function storeSession(services: FakeServices, session: Session): Promise<void> {
  const releaseSession = initializeSession(services);
  await startSession(session);
  releaseSession();
}

async function renderApp(services: FakeServices, url = '/') {
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const view = renderRouter('./app', { initialUrl: url, wrapper });
  // renderRouter enables fake timers, which would stall requests to the real server.
  jest.useRealTimers();
  // Responses and live events arrive at any time, so updates outside act() are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return view;
}

export async function launchApp(options: LaunchOptions = {}): Promise<TestApp> {
  const { session, url, services = createTestServices() } = options;
  if (session) await storeSession(services, session);
  let view = await renderApp(services, url);
  const close = () => act(async () => view.unmount());

  return {
    services,
    close,
    waitForPathname: (expectedPathname) =>
      waitFor(() => expect(view.getPathname()).toBe(expectedPathname)),
    async restart(restartUrl) {
      await close();
      view = await renderApp(services, restartUrl);
    },
  };
}
