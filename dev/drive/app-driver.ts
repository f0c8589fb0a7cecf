import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import type { Pixels } from '../../src/domain/pixels';
import type { Phone } from '../server/phone';
import type { Host } from './host';
import { readPixels } from './read-pixels';

/** Paths, or files in memory. */
type Chosen = Parameters<FileChooser['setFiles']>[0];
type Folder = 'library' | 'shared' | 'cloud';

export interface SavedFile {
  readonly name: string;
  readonly path: string;
  readonly bytes: Buffer;
}

/** Works the app in a browser page as a user would, and reads what comes out. */
export class AppDriver {
  readonly phone: Phone;
  /** What the page threw and nothing caught. */
  readonly errors: string[] = [];

  private constructor(
    readonly page: Page,
    private readonly host: Host,
  ) {
    this.phone = host.phone;
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
  }

  static async attach(page: Page, host: Host): Promise<AppDriver> {
    // A dev server's bundle would otherwise reload whenever a file is saved.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    return new AppDriver(page, host);
  }

  /** Starts the app. Doing so again is a restart. */
  async open(route = '/'): Promise<void> {
    await this.page.goto(this.host.url + route);
    await this.page.getByRole('button').first().waitFor();
  }

  async reinstall(): Promise<void> {
    await this.page.goto('about:blank');
    await this.phone.uninstall();
    await this.open();
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  tab(name: string): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  slider(name: string): Locator {
    return this.page.getByRole('slider', { name, exact: true });
  }

  get preview(): Locator {
    return this.page.getByRole('img', { name: 'Photo preview' });
  }

  /** Presses a control that opens a picker, and answers the picker. */
  async choose(control: Locator, files: Chosen): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(files);
  }

  pickPhotos(files: Chosen): Promise<void> {
    return this.choose(this.button('Pick a photo'), files);
  }

  /** What is on screen now. Drawing follows an action by a frame or more, so poll it. */
  async pixels(element = this.preview): Promise<Pixels> {
    return readPixels(await element.screenshot());
  }

  /** Oldest first. */
  async files(folder: Folder): Promise<SavedFile[]> {
    const files = (await this.phone.data.list(folder)).map(async ({ name }) => {
      const path = this.phone.data.locate(`${folder}/${name}`);
      return { name, path, bytes: await readFile(path) };
    });
    return Promise.all(files);
  }

  async waitForFiles(folder: Folder, count: number, timeout = 60_000): Promise<SavedFile[]> {
    await expect
      .poll(() => this.phone.data.list(folder), { timeout, intervals: [50] })
      .toHaveLength(count);
    return this.files(folder);
  }

  /** What axe finds, a line for each element. */
  async accessibilityViolations(): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => `${id}: ${html} ${failureSummary}`),
    );
  }
}
