import type { SkImage } from '@shopify/react-native-skia';
import { expect, test, vi } from 'vitest';
import { picture } from '../../../test/support/photo-files';
import { testServices } from '../../../test/support/services';
import { identityGrid } from '../../domain/color/lut-grid';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { writeCube } from '../../formats/cube/write-cube';
import { preparePhoto } from '../../imaging/prepare-photo';
import { openCore } from '../app-state';

const isFreed = (image: SkImage) =>
  (image as unknown as { ref: { isDeleted(): boolean } }).ref.isDeleted();

async function storedPhoto() {
  const services = testServices({ limits: { previewEdge: 24, tileEdge: 32 } });
  const core = await openCore(services);
  const { files } = core.storage;
  const bytes = await picture().jpeg().toBuffer();
  const { source, encodePreview } = await preparePhoto(core, bytes);
  const photo = {
    ...source,
    preview: await encodePreview(),
    hash: await files.add('photo', bytes),
  };
  await files.put('preview', photo.hash, photo.preview);
  const withLut = async (title: string) => {
    const hash = await files.add('lut', writeCube(title, identityGrid(2)));
    return { ...neutralRecipe, lut: { hash, amount: 100 } };
  };
  const decode = vi.spyOn(services.codecs, 'decode');
  const decoded = () => decode.mock.settledResults.map(({ value }) => value as SkImage);
  const adopt = async () => {
    const prepared = await preparePhoto(core, bytes);
    return { ...prepared.source, written: core.scenes.adopt(photo.hash, prepared) };
  };
  return { adopt, services, scenes: core.scenes, files, photo, withLut, decode, decoded };
}

test('opening decodes the preview copy once for all leases, and never the original', async () => {
  const { scenes, photo, decode } = await storedPhoto();
  const [first, second] = await Promise.all([scenes.open(photo), scenes.open(photo)]);
  expect(decode.mock.calls.map(([bytes]) => bytes.length)).toEqual([photo.preview.length]);
  expect(first.source).toBe(second.source);
  expect([first.source.size.width, first.source.preview.width()]).toEqual([48, 24]);
});

test('a picked photo opens before its preview copy is written, and is kept until then', async () => {
  const { services, scenes, files, photo, adopt, decode } = await storedPhoto();
  await files.remove('preview', photo.hash);
  let finishEncoding = (): void => undefined;
  vi.spyOn(services.codecs, 'encode').mockReturnValue(
    new Promise((resolve) => (finishEncoding = () => resolve(photo.preview))),
  );
  const { preview, written } = await adopt();
  expect(await scenes.use(photo, neutralRecipe, ({ source }) => source.preview)).toBe(preview);
  expect(decode).toHaveBeenCalledOnce();
  scenes.freeMemory();
  expect(isFreed(preview)).toBe(false);
  finishEncoding();
  await written;
  expect(await files.read('preview', photo.hash)).toEqual(photo.preview);
  scenes.freeMemory();
  expect(isFreed(preview)).toBe(true);
});

test('a photo that is picked again stays in memory once', async () => {
  const { adopt } = await storedPhoto();
  const picks = [await adopt(), await adopt()];
  for (const { written } of picks) await written;
  expect(picks.map(({ preview }) => isFreed(preview))).toEqual([false, true]);
});

test('an original is freed with its lease, even one released while it loads', async () => {
  const { scenes, photo, decoded } = await storedPhoto();
  await scenes.use(
    photo,
    neutralRecipe,
    ({ source }) => expect(source.readRegion).toBeDefined(),
    'full',
  );
  const lease = await scenes.open(photo);
  const loading = lease.loadOriginal();
  lease.release();
  await loading;
  expect(decoded().map(isFreed)).toEqual([true, true, true]);
});

test('a memory warning frees only what nobody holds', async () => {
  const { services, scenes, photo } = await storedPhoto();
  const [first, second] = [await scenes.open(photo), await scenes.open(photo)];
  first.release();
  first.release();
  services.device.emit('memoryWarning');
  expect(isFreed(second.source.preview)).toBe(false);
  second.release();
  services.device.emit('memoryWarning');
  expect(isFreed(second.source.preview)).toBe(true);
});

test('the LUT on screen outlasts any number of thumbnails, whose own are freed', async () => {
  const { scenes, photo, withLut } = await storedPhoto();
  const lease = await scenes.open(photo);
  const [shown, overtaken] = [await withLut('shown'), await withLut('overtaken')];
  expect(lease.sceneNow(shown)).toBeNull();
  await lease.scene(shown);
  const late = lease.scene(overtaken);
  const scene = lease.sceneNow(shown)!;
  const lateScene = await late;
  for (let count = 0; count < 12; count++)
    await scenes.use(photo, await withLut(`${count}`), () => 0);
  expect([scene, lateScene].map(({ lut }) => isFreed(lut!.cube.image))).toEqual([false, true]);
});

test('a damaged preview copy or atlas is made again, even on a full disk', async () => {
  const { services, scenes, files, photo, withLut } = await storedPhoto();
  const recipe = await withLut('look');
  await files.put('preview', photo.hash, photo.preview.slice(0, -9));
  await files.put('atlas', recipe.lut.hash, new Uint8Array(80));
  services.files.isFull = true;
  expect(await scenes.use(photo, recipe, ({ lut }) => lut?.cube.size)).toBe(2);
  services.files.isFull = false;
  scenes.freeMemory();
  await scenes.open(photo);
  expect(await files.read('preview', photo.hash)).toEqual(photo.preview);
});

test('a file that nothing can stand in for is named when it is missing or damaged', async () => {
  const { scenes, files, photo, withLut } = await storedPhoto();
  const lease = await scenes.open(photo);
  const recipe = await withLut('look');
  await files.put('lut', recipe.lut.hash, Buffer.from('LUT_3D_SIZE 2'));
  await expect(lease.scene(recipe)).rejects.toThrow('LUT is damaged');
  await files.remove('lut', recipe.lut.hash);
  await expect(lease.scene(recipe)).rejects.toThrow('LUT is missing');

  const maskId = await files.add('mask', (await picture().png().toBuffer()).subarray(0, -20));
  const selective = { ...neutralRecipe.selective, maskId };
  await expect(lease.scene({ ...neutralRecipe, selective })).rejects.toThrow(
    'selection is damaged',
  );

  await files.remove('photo', photo.hash);
  await expect(lease.loadOriginal()).rejects.toMatchObject({ fault: 'copyLost' });
});
