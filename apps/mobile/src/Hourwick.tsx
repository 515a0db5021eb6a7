import { ExpoRoot } from 'expo-router';

import { type Services, ServicesContext } from '@/providers/services';

const routes = require.context('../app');

/** The whole app. An entry point renders it with the services of its platform. */
export function Hourwick({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
