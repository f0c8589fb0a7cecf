import type { Install } from '../protocol';
import { post } from './server';

const INSTALL_KEY = 'install';

async function eraseDatabase(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
}

/** The database lives in the browser and the files on the server: neither outlives the other. */
export async function openInstall(): Promise<Install> {
  const remembered = localStorage.getItem(INSTALL_KEY);
  const install = (await (await post('install', { id: remembered })).json()) as Install;
  if (install.id !== remembered) await eraseDatabase();
  localStorage.setItem(INSTALL_KEY, install.id);
  return install;
}
