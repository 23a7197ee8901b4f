import type { Page } from '@playwright/test';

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
