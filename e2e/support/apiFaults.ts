import type { Page } from '@playwright/test';

import type { Translate } from './fixtures.ts';

const matchPath = (pathname: string) => (url: URL) => url.pathname === pathname;

/** Leaves the app's requests to `pathname` unanswered. */
export async function stallRequests(page: Page, pathname: string): Promise<void> {
  await page.route(matchPath(pathname), () => undefined);
}

/** Answers the app's requests to `pathname` with a server error. */
export async function failRequests(page: Page, pathname: string): Promise<void> {
  await page.route(matchPath(pathname), (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Injected by the test.' } }),
  );
}

/** The states of a screen whose request does not succeed: how to cause each, and the element that shows it. */
export const FAULT_STATES = [
  { state: 'loading', interceptRequests: stallRequests, findMarker: (page: Page) => page.getByRole('progressbar') },
  {
    state: 'error',
    interceptRequests: failRequests,
    findMarker: (page: Page, t: Translate) => page.getByRole('button', { name: t('common:retry') }),
  },
];
