import type { BrowserContextOptions } from '@playwright/test';
import type { Limits } from '../../src/domain/limits';
import { AppDriver } from './app-driver';
import { startHost } from './host';
import { withMeasuredBrowser } from './measured-browser';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

type Options = BrowserContextOptions & { readonly limits?: Partial<Limits> };

/** Runs a script on a fresh install, in a browser of its own. `buildWeb` comes first. */
export async function driveApp<Result>(
  { limits, ...context }: Options,
  script: (app: AppDriver) => Promise<Result>,
): Promise<Result> {
  const host = await startHost(limits);
  try {
    return await withMeasuredBrowser(async (browser) => {
      const session = await browser.newContext({ viewport: PHONE_VIEWPORT, ...context });
      return script(await AppDriver.attach(await session.newPage(), host));
    });
  } finally {
    await host.close();
  }
}
