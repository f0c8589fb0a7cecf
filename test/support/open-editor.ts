import { onTestFinished } from 'vitest';
import { openApp } from '../../src/state/app-state';
import { picture } from './photo-files';
import { testServices } from './services';

/** A fresh install, with one photo picked and open in the editor. */
export async function openEditor(photo = picture(), services = testServices()) {
  const app = await openApp(services);
  services.photoLibrary.willPick('photo.png', new Uint8Array(await photo.png().toBuffer()));
  const [id] = await app.library.pick();
  const editor = await app.editing.openEdit(id);
  onTestFinished(() => editor.close());
  return { app, services, id, editor };
}
