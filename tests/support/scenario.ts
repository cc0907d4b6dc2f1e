import type { CargoScan, Order, Session } from '@/api/generated';

import type { FakeServices } from '../../dev/fakes/services';
import { launchApp, type TestApp } from './app';
import { createTestServices } from './services';

interface ScenarioState {
  services: FakeServices;
  session: Session;
  order: Order;
  scan: CargoScan;
  app: TestApp;
}

/** What the steps of the running scenario share. It starts with `services`; steps set the rest. */
export const scenario = {} as ScenarioState;

beforeEach(() => {
  for (const key of Object.keys(scenario)) Reflect.deleteProperty(scenario, key);
  scenario.services = createTestServices();
});

/** Launches the app with the scenario's session and fakes. */
export async function openApp(url = '/'): Promise<void> {
  scenario.app = await launchApp({ session: scenario.session, services: scenario.services, url });
}

export async function openAppSignedOut(url = '/'): Promise<void> {
  scenario.app = await launchApp({ services: scenario.services, url });
}
