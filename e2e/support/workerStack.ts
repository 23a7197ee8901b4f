import type { Browser } from '@playwright/test';
import getPort from 'get-port';

import { buildApi } from '../../dev/stack/apiProcess.ts';
import { startOidcProvider } from '../../dev/stack/oidcProvider.ts';
import { servePreviewBuild } from '../../dev/stack/previewBuild.ts';
import { startPrintServer } from '../../dev/stack/printServer.ts';
import { type ScratchStack, startScratchStack } from '../../dev/stack/scratchStack.ts';

/** The servers that one Playwright worker's tests share. Each test has an account of its own on them. */
export interface WorkerStack extends ScratchStack {
  previewUrl: string;
  printServerUrl: string;
}

export async function startWorkerStack(browser: Browser): Promise<WorkerStack> {
  const bindAddress = `127.0.0.1:${await getPort()}`;
  const [preview, printServer, google, apple] = await Promise.all([
    servePreviewBuild(),
    startPrintServer(browser),
    startOidcProvider('google', `http://${bindAddress}`),
    startOidcProvider('apple', `http://${bindAddress}`),
  ]);
  const stack = await startScratchStack({
    executablePath: await buildApi('dev'),
    environment: {
      BIND_ADDRESS: bindAddress,
      CORS_ALLOWED_ORIGINS: preview.url,
      OIDC_APP_REDIRECT_URI: `${preview.url}/auth-callback.html`,
      // Tests sign in again at once with an address that they have just used.
      CODE_RESEND_SECONDS: '0',
      DATABASE_POOL_SIZE: '4',
      ...google.environment,
      ...apple.environment,
    },
  });
  return {
    ...stack,
    previewUrl: preview.url,
    printServerUrl: printServer.url,
    async stop() {
      await Promise.all([stack, preview, printServer, google, apple].map((server) => server.stop()));
    },
  };
}
