import { getRequestListener } from '@hono/node-server';
import type { Browser } from '@playwright/test';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { type HttpServer, startHttpServer } from './httpServer.ts';

/** All lengths are in points. */
interface PrintRequest {
  html: string;
  width: number;
  height: number;
  margins?: { top: number; right: number; bottom: number; left: number };
}

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** Prints the preview's HTML with Chromium, as expo-print does with the phone's web view: no scripts, no network. */
export function startPrintServer(browser: Browser): Promise<HttpServer> {
  const app = new Hono();
  app.use(cors({ origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null) }));
  app.post('*', async (context) => {
    const pdf = await printPdf(browser, await context.req.json<PrintRequest>());
    return context.body(new Uint8Array(pdf), 200, { 'Content-Type': 'application/pdf' });
  });
  return startHttpServer(getRequestListener(app.fetch));
}

async function printPdf(browser: Browser, { html, width, height, margins }: PrintRequest): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: formatInches(width),
      height: formatInches(height),
      margin: Object.fromEntries(Object.entries(margins ?? {}).map(([side, points]) => [side, formatInches(points)])),
    });
  } finally {
    await page.close();
  }
}

function formatInches(points: number): string {
  return `${points / 72}in`;
}
