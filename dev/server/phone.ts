import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import type { Limits } from '../../src/domain/limits';
import { folders, type Install } from '../protocol';
import { parseSwitches, type Switches } from '../switches';
import { DataFolder } from './data-folder';

const SWITCHES_FILE = 'switches.json';

export interface Original {
  readonly assetId: string;
  readonly name: string;
}

/** What a phone holds outside the app: its library, its cloud, its settings, its installs. */
export class Phone {
  readonly data: DataFolder;
  switches: Switches;

  constructor(
    folder: string,
    private readonly limits: Partial<Limits> = {},
  ) {
    this.data = new DataFolder(folder);
    const file = this.data.locate(SWITCHES_FILE);
    this.switches = parseSwitches(existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});
  }

  async set(changes: Partial<Switches>): Promise<void> {
    this.switches = parseSwitches({ ...this.switches, ...changes });
    await this.data.write(SWITCHES_FILE, JSON.stringify(this.switches, null, 2));
  }

  /** The install that a browser remembers if it is still there, or else a new one. */
  async install(remembered: string | null): Promise<Install> {
    const installs = await this.data.list(folders.installs);
    const id = installs.find(({ name }) => name === remembered)?.name ?? randomUUID();
    await this.data.write(`${folders.installs}/${id}/installed`, '');
    return { id, limits: this.limits };
  }

  /** The library and the cloud stay. */
  async uninstall(): Promise<void> {
    await this.data.remove(folders.installs);
    await this.set({ access: 'undetermined', saving: 'allowed' });
  }

  async originals(): Promise<Original[]> {
    const originals = (await this.data.list(folders.originals)).map(async ({ name: assetId }) => {
      const files = await this.data.list(`${folders.originals}/${assetId}`);
      return files.map(({ name }) => ({ assetId, name }));
    });
    return (await Promise.all(originals)).flat();
  }

  deleteOriginal(assetId: string): Promise<void> {
    return this.data.remove(`${folders.originals}/${assetId}`);
  }
}
