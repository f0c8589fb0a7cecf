import type { FilePath } from '../ports/files';
import type { Services } from '../ports/services';

/** Outside device backups, so that a database restored on a new phone meets a new id. */
const PATH: FilePath = 'local/install-id';

/** Null until the first photo is picked. */
export async function readInstallId({ files }: Pick<Services, 'files'>): Promise<string | null> {
  const bytes = await files.read(PATH);
  return bytes && new TextDecoder().decode(bytes);
}

export async function ensureInstallId(
  services: Pick<Services, 'files' | 'identity'>,
): Promise<string> {
  const stored = await readInstallId(services);
  if (stored) return stored;
  const id = services.identity.newId();
  await services.files.write(PATH, new TextEncoder().encode(id));
  return id;
}
