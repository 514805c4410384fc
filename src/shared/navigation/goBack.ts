import { router } from 'expo-router';

import { routes } from './routes';

/** Goes to the Cargo tab from a screen that a link opened with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.cargo());
}
