import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import type { Services } from '../../src/shared/services/services';
import { Providers } from '../../src/startup/Providers';
import { createFakeServices } from '../fakes/createFakeServices';

/** Renders the whole app at `url`. Arrange stored data first with `startStore(services)`. */
export async function renderApp(url = '/', services: Services = createFakeServices()) {
  // SQLite's WebAssembly loads on real timers, and renderRouter switches to fake ones.
  jest.useRealTimers();
  await services.database.query('SELECT 1');
  const view = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
  });
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  await act(async () => undefined);
  return view;
}
