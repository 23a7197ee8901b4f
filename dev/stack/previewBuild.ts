import path from 'node:path';

import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { execa } from 'execa';
import { Hono } from 'hono';

import { previewDirectory } from '../paths.ts';
import { type HttpServer, startHttpServer } from './httpServer.ts';

export const previewBuildDirectory = path.join(previewDirectory, 'dist');

/** Keeps the Expo CLI from contacting Expo's servers. */
export const expoEnvironment = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

export async function buildPreview(): Promise<void> {
  await execa('expo', ['export', '--platform', 'web', '--no-minify', '--max-workers', '2'], {
    cwd: previewDirectory,
    preferLocal: true,
    env: { ...expoEnvironment, CI: '1' },
  });
}

export function servePreviewBuild(): Promise<HttpServer> {
  const app = new Hono().use(serveStatic({ root: previewBuildDirectory }));
  return startHttpServer(getRequestListener(app.fetch));
}
