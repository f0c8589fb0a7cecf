import { fileNameOf } from '../../src/formats/file-name';
import { identity } from '../../src/platform/identity';
import type { PhotoAccess, PhotoLibrary, PickedPhoto } from '../../src/ports/photo-library';
import { folders, STAND_INS } from '../protocol';
import { dataFolder } from './data-folder';
import { chooseFiles, toPickedFile } from './file-chooser';
import type { Locate } from './files';
import { currentSwitches, post } from './server';

const access = async (): Promise<PhotoAccess> => (await currentSwitches()).access;

/** A chosen file joins the library, where the dev page can delete it later. */
async function addOriginal(file: File): Promise<PickedPhoto> {
  const picked = toPickedFile(file);
  const assetId = await identity.hash(await picked.read());
  await dataFolder.write(`${folders.originals}/${assetId}/${file.name}`, file);
  return { ...picked, assetId };
}

/** As on iOS, anything short of full access hides a photo. */
async function originalName(assetId: string): Promise<string | undefined> {
  if ((await access()) !== 'full') return undefined;
  return (await dataFolder.files(`${folders.originals}/${assetId}`)).at(0)?.name;
}

/** A library keeps every save, so a second `a.jpg` becomes `a-2.jpg`. */
async function freeName(wanted: string): Promise<string> {
  const taken = new Set((await dataFolder.files(folders.library)).map(({ name }) => name));
  let name = wanted;
  for (let copy = 2; taken.has(name); copy++) name = wanted.replace(/(\.\w+)?$/, `-${copy}$1`);
  return name;
}

export const folderPhotoLibrary = (locate: Locate): PhotoLibrary => ({
  access,
  async requestAccess() {
    if ((await access()) === 'undetermined') await post('switches', { access: 'full' });
    return access();
  },
  async pick({ multiple }) {
    const photos: PickedPhoto[] = [];
    const files = await chooseFiles({ accept: 'image/*,.heic,.heif,.dng', multiple });
    for (const file of files) photos.push(await addOriginal(file));
    return photos;
  },
  interruptedPick: () => Promise.resolve([]),
  has: async (assetId) => (await originalName(assetId)) !== undefined,
  async fetch(assetId) {
    const name = await originalName(assetId);
    if (name === undefined) return null;
    const original = await dataFolder.open(`${folders.originals}/${assetId}/${name}`);
    return original && { ...toPickedFile(new File([await original.blob()], name)), assetId };
  },
  async save(path) {
    const switches = await currentSwitches();
    if (switches.access === 'denied' || switches.saving === 'denied') return 'denied';
    const name = await freeName(fileNameOf(path));
    await dataFolder.copy(locate(path), `${folders.library}/${name}`);
    return 'saved';
  },
  openSettings() {
    window.open(STAND_INS);
    return Promise.resolve();
  },
});
