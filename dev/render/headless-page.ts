import { chromium, type Browser, type Page } from '@playwright/test';
import { chromiumOptions } from '../chromium';
import { servePage, type SharedFiles } from './page-server';

type Remote = (...values: never[]) => unknown;

/** A module that runs in headless Chromium, where Skia has a GPU surface. */
export class HeadlessPage<Module extends Record<keyof Module, Remote>> {
  private page: Page | null = null;

  constructor(
    private readonly browser: Browser,
    private readonly url: string,
    readonly files: SharedFiles,
  ) {}

  /** Calls one of the module's exports. After a throw or a crash, the next call has a new page. */
  async call<Name extends keyof Module & string>(
    name: Name,
    ...values: Parameters<Module[Name]>
  ): Promise<Awaited<ReturnType<Module[Name]>>> {
    const page = await this.open();
    try {
      return await page.evaluate(
        `import('/entry.js').then((module) => module.${name}(...${JSON.stringify(values)}))`,
      );
    } catch (error) {
      this.page = null;
      await page.close();
      throw error;
    }
  }

  async collectGarbage(): Promise<void> {
    await this.page?.requestGC();
  }

  async open(): Promise<Page> {
    if (this.page) return this.page;
    const page = await this.browser.newPage();
    await page.goto(this.url);
    await page.evaluate("import('/entry.js').then(() => undefined)");
    return (this.page = page);
  }
}

/** `entry` is the module's path. It gets Skia by importing `page/skia`. */
export async function withHeadlessPage<Module extends Record<keyof Module, Remote>, Result = void>(
  entry: string,
  script: (page: HeadlessPage<Module>) => Promise<Result>,
): Promise<Result> {
  const files: SharedFiles = new Map();
  const [browser, server] = await Promise.all([
    chromium.launch(chromiumOptions()),
    servePage(entry, files),
  ]);
  try {
    return await script(new HeadlessPage(browser, server.url, files));
  } finally {
    await browser.close();
    server.close();
  }
}
