import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { artifactsDirectory } from '../../dev/paths.ts';

export async function saveScreenshot(page: Page, projectName: string, name: string): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A lazy image outside the viewport never loads, so its decode() would never settle.
    for (const image of Array.from(document.images)) image.loading = 'eager';
    await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
  });
  const screenshotPath = path.join(artifactsDirectory, 'screenshots', projectName, `${name}.png`);
  await page.screenshot({ path: screenshotPath, animations: 'disabled' });
}

export async function expectNoSeriousAccessibilityViolation(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
  expect.soft(seriousViolations, `accessibility violations on ${name}`).toEqual([]);
}
