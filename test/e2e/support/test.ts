import { test as base, expect } from '@playwright/test';
import { AppDriver } from '../../../dev/drive/app-driver';
import { startHost } from '../../../dev/drive/host';
import type { Limits } from '../../../src/domain/limits';

export { expect };

/** Each test gets a fresh install, not yet opened, and fails if the page throws. */
export const test = base.extend<{ limits: Partial<Limits>; app: AppDriver }>({
  limits: [{}, { option: true }],
  app: async ({ page, limits }, run) => {
    const host = await startHost(limits);
    const app = await AppDriver.attach(page, host);
    await run(app);
    await page.close();
    await host.close();
    expect(app.errors, 'uncaught errors in the page').toEqual([]);
  },
});
