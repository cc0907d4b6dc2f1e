import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from '@/device/services';

const routes = require.context('../app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
