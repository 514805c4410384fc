import { routes } from '../../../shared/navigation/routes';

// URIs stay out of the address: the router would decode their escapes, and a link could name any file.
const incomingUris: string[] = [];

/** Turns a file that the system opens with the app into an address. Other links pass unchanged. */
export function redirectIncomingFile({ path }: { path: string }): string {
  if (!/^(file|content):/i.test(path)) return path;
  incomingUris.push(path);
  return routes.openPlanFile(incomingUris.length - 1);
}

export function getIncomingUri(fileIndex: number): string | undefined {
  return incomingUris[fileIndex];
}
