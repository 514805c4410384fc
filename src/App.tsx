import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from './shared/services/services';
import { Providers } from './startup/Providers';

const routeContext = require.context('./app');

/** `children` render above the screens, inside all providers. */
export function App({ services, children }: { services: Services; children?: ReactNode }) {
  return (
    <Providers services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </Providers>
  );
}
