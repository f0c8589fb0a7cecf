import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Limits } from '../../src/domain/limits';
import { Phone } from '../server/phone';
import { standIns } from '../server/stand-ins';
import { webBuildFiles } from './web-build';

export interface Host {
  readonly url: string;
  readonly phone: Phone;
  close(): Promise<void>;
}

/** Serves the app on an origin of its own, with an empty data folder that `close` deletes. */
export async function startHost(limits: Partial<Limits> = {}): Promise<Host> {
  const phone = new Phone(await mkdtemp(join(tmpdir(), 'photo-editor-')), limits);
  const server = standIns(phone).use(webBuildFiles()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    phone,
    async close() {
      server.close().closeAllConnections();
      await rm(phone.data.root, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
