import { chromium, type BrowserContextOptions } from '@playwright/test';
import type { Limits } from '../../src/domain/limits';
import { chromiumOptions } from '../chromium';
import { AppDriver } from './app-driver';
import { startHost } from './host';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

type Options = BrowserContextOptions & { readonly limits?: Partial<Limits> };

/** Runs a script on a fresh install, in a browser of its own. `buildWeb` comes first. */
export async function driveApp<Result>(
  { limits, ...context }: Options,
  script: (app: AppDriver) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch(chromiumOptions());
  const host = await startHost(limits);
  try {
    const session = await browser.newContext({ viewport: PHONE_VIEWPORT, ...context });
    return await script(await AppDriver.attach(await session.newPage(), host));
  } finally {
    await browser.close();
    await host.close();
  }
}
