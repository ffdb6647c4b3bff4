import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Adds the `app` fixture. A test that uses it fails on any uncaught error in the page. */
export const test = base.extend<{ app: AppDriver }>({
  async app({ page }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
