import type { Services } from '../ports/services';
import { connect, type Connection } from './connection';
import { FileStore } from './file-store';
import { migrate } from './migrate';

export interface Storage extends Connection {
  readonly files: FileStore;
}

/** Refuses, untouched, a database that a newer version of the app wrote. */
export async function openStorage(
  services: Pick<Services, 'database' | 'files' | 'identity'>,
): Promise<Storage> {
  const connection = connect(services.database);
  await migrate(connection);
  return { ...connection, files: new FileStore(services.files, services.identity) };
}
