import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/platform/use-services';
import type { PlatformServices } from '@/platform/services';

const routeContext = require.context('./app');

export function App({ services }: { services: PlatformServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
