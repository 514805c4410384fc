import { request, type FullConfig } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Has the dev server build the bundle once, so that no flow's timeout includes that. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const client = await request.newContext({
    baseURL: projects[0].use.baseURL,
    timeout: BUNDLE_TIMEOUT_MS,
  });
  const html = await (await client.get('/')).text();
  for (const [, scriptUrl] of html.matchAll(/<script src="([^"]+)"/g)) {
    const response = await client.get(scriptUrl);
    if (!response.ok()) throw new Error(`bundling failed: ${await response.text()}`);
  }
  await client.dispose();
}
