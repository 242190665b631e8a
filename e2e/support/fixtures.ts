import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Provides `app`, and fails a test in which the page throws. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new AppDriver(page, await context.newCDPSession(page)));
    expect(pageErrors).toEqual([]);
  },
});
