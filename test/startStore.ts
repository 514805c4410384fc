import { createFakeServices } from './fakes/createFakeServices';
import type { Services } from '../src/shared/services/services';
import { createStore } from '../src/store/createStore';
import { loadStoredData } from '../src/store/loadStoredData';

/** Launches the app's store without any screen. */
export async function startStore(services: Services = createFakeServices()) {
  const store = createStore(services);
  const startupResult = await store.dispatch(loadStoredData());
  return { ...store, services, startupResult };
}
