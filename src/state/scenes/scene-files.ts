import type { SkImage } from '@shopify/react-native-skia';
import type { StoredPhoto } from '../../domain/library/edit';
import { EditUnavailable } from '../../domain/library/edit-fault';
import { Refusal } from '../../domain/refusal';
import { loadLut, packLut, type LutAtlas } from '../../engine/lut-atlas';
import type { Renderer } from '../../engine/renderer';
import { parseCube } from '../../formats/cube/parse-cube';
import { readPngHeader } from '../../formats/photo/png';
import { convertPhoto } from '../../imaging/convert';
import { decodePhoto, type DecodedPhoto } from '../../imaging/decode';
import { openPreview, type OpenSource } from '../../imaging/open-source';
import { preparePhoto } from '../../imaging/prepare-photo';
import type { Services } from '../../ports/services';
import type { FileKind } from '../../storage/file-store';
import type { Storage } from '../../storage/storage';

export interface SceneHost {
  readonly services: Services;
  readonly storage: Storage;
  readonly renderer: Renderer;
}

const parts = {
  lut: { label: 'LUT', remedy: 'Import its .cube file again, or choose another preset.' },
  mask: { label: 'selection', remedy: 'Reset Selective, then select the subject again.' },
};

/** Opens a file that can be made again, so that a missing or damaged one is simply null. */
async function openCopy<Value>(
  { storage }: SceneHost,
  kind: FileKind,
  name: string,
  open: (bytes: Uint8Array) => Promise<Value> | Value,
): Promise<Value | null> {
  try {
    const bytes = await storage.files.read(kind, name);
    return bytes && (await open(bytes));
  } catch {
    return null;
  }
}

/** A copy only saves time, so a photo still shows when there is no room for one. */
export const keepCopy = (
  { storage }: SceneHost,
  kind: FileKind,
  name: string,
  copy: Promise<Uint8Array> | Uint8Array,
): Promise<void> =>
  Promise.resolve(copy)
    .then((bytes) => storage.files.put(kind, name, bytes))
    .catch(() => undefined);

/** Opens a file that a recipe names and that nothing can stand in for. */
async function openPart<Value>(
  { storage }: SceneHost,
  kind: keyof typeof parts,
  name: string,
  open: (bytes: Uint8Array) => Promise<Value> | Value,
): Promise<Value> {
  const { label, remedy } = parts[kind];
  const bytes = await storage.files.read(kind, name);
  if (!bytes) throw new Refusal(`This edit’s ${label} is missing`, remedy);
  try {
    return await open(bytes);
  } catch (cause) {
    throw new Refusal(`This edit’s ${label} is damaged`, remedy, { cause });
  }
}

export async function readPhoto({ storage }: SceneHost, photo: StoredPhoto): Promise<Uint8Array> {
  const bytes = await storage.files.read('photo', photo.hash);
  if (!bytes) throw new EditUnavailable('copyLost');
  return bytes;
}

export async function loadSource(host: SceneHost, photo: StoredPhoto): Promise<OpenSource> {
  const open = (bytes: Uint8Array): Promise<OpenSource> => openPreview(host.services, bytes, photo);
  const source = await openCopy(host, 'preview', photo.hash, open);
  if (source) return source;
  const prepared = await preparePhoto(host, await readPhoto(host, photo));
  await keepCopy(host, 'preview', photo.hash, prepared.encodePreview());
  return prepared.source;
}

export async function loadOriginal(host: SceneHost, photo: StoredPhoto): Promise<DecodedPhoto> {
  const open = async (bytes: Uint8Array): Promise<DecodedPhoto> => {
    const converted = await convertPhoto(host.services, bytes);
    if (converted) await keepCopy(host, 'converted', photo.hash, converted);
    return decodePhoto(host.services, converted ?? bytes);
  };
  return (
    (await openCopy(host, 'converted', photo.hash, open)) ?? open(await readPhoto(host, photo))
  );
}

export async function loadAtlas(host: SceneHost, hash: string): Promise<LutAtlas> {
  const open = (bytes: Uint8Array): LutAtlas => loadLut(host.services.skia, bytes);
  const atlas = await openCopy(host, 'atlas', hash, open);
  if (atlas) return atlas;
  const packed = packLut(await openPart(host, 'lut', hash, parseCube));
  await keepCopy(host, 'atlas', hash, packed);
  return open(packed);
}

export const loadMask = (host: SceneHost, id: string): Promise<SkImage> =>
  openPart(host, 'mask', id, async (bytes) => {
    const mask = readPngHeader(bytes)?.isWhole && (await host.services.codecs.decode(bytes));
    if (!mask) throw new Error('Not a whole PNG');
    return mask;
  });
