import { when } from 'mobx';
import { describe, expect, test } from 'vitest';
import { exposed, libraryPhone, plainPhoto } from '../../../test/support/library-phone';
import { cropAction } from '../../domain/library/batch-actions';
import { withSelective } from '../../domain/recipe/selective';
import { bytesOf, freeUpSpace, measureStorage } from './storage-use';

async function phoneWithEdit() {
  const phone = await libraryPhone();
  const [id] = await phone.pick(1);
  await phone.change(id, exposed(1));
  return { ...phone, id, photoLibrary: phone.services.photoLibrary };
}

describe('Original missing', () => {
  test('shows when the library has lost the photo, and allows only deleting', async () => {
    const { library, photoLibrary, id } = await phoneWithEdit();
    photoLibrary.originals.clear();
    await expect(library.open(id)).rejects.toThrow('Original missing');
    await expect(library.duplicate([id])).rejects.toThrow('Original missing');
    await expect(library.batches.apply([id], cropAction('1:1'))).rejects.toThrow(
      'Nothing was changed',
    );
    expect(library.problemOf(id)?.message).toBe('Original missing');
    await library.delete([id]);
    expect(library.all).toEqual([]);
  });

  test('comes and goes on a tile as the user returns from the library', async () => {
    const { library, photoLibrary, services, id } = await phoneWithEdit();
    await library.thumbnails.refresh(id);
    const [[assetId, original]] = photoLibrary.originals;
    photoLibrary.originals.clear();
    library.thumbnails.watch(id);
    await when(() => library.availability.faultOf(id) !== undefined);
    expect(library.problemOf(id)?.message).toBe('Original missing');
    photoLibrary.originals.set(assetId, original);
    services.device.emit('foreground');
    await when(() => library.problemOf(id) === undefined);
  });

  test('does not show under limited access, for a photo with no id, or for one in the cloud', async () => {
    const { library, photoLibrary, id } = await phoneWithEdit();
    photoLibrary.willPick('android.png', await plainPhoto(2), null);
    await expect(library.open((await library.pick())[0])).resolves.toBeDefined();
    photoLibrary.granted = 'limited';
    await expect(library.open(id)).resolves.toBeDefined();
    Object.assign(photoLibrary, {
      granted: 'full',
      has: async () => true,
      fetch: async () => null,
    });
    await expect(library.open(id)).resolves.toBeDefined();
  });
});

describe('a lost copy', () => {
  test('Free up space removes what the library can give again, and opening fetches it', async () => {
    const phone = await phoneWithEdit();
    const { library, photoLibrary, id } = phone;
    photoLibrary.willPick('android.png', await plainPhoto(2), null);
    const [sole] = await library.pick();
    const use = await measureStorage(phone, library.all);
    expect(new Set(use.soleCopies.map(({ name }) => name))).toEqual(
      new Set([library.summary(sole)?.photo.hash]),
    );

    expect(await freeUpSpace(phone, library.all, {})).toBe(bytesOf(use.spareCopies));
    expect(await measureStorage(phone, library.all)).toEqual({ ...use, spareCopies: [] });
    expect((await library.open(id)).recipe).toEqual(exposed(1));
    const { spareCopies } = await measureStorage(phone, library.all);
    expect(bytesOf(spareCopies)).toBe(2 * (await plainPhoto(1)).length);
  });

  test('Free up space keeps the copy of a photo that has been retouched in the library', async () => {
    const phone = await phoneWithEdit();
    const [assetId] = phone.photoLibrary.originals.keys();
    phone.photoLibrary.willPick('retouched.png', await plainPhoto(7), assetId);
    expect(await freeUpSpace(phone, phone.library.all, {})).toBe(0);
    await expect(phone.library.open(phone.id)).resolves.toBeDefined();
  });

  test('is not replaced by a photo that has changed in the library, nor by a failed fetch', async () => {
    const phone = await phoneWithEdit();
    const [assetId] = phone.photoLibrary.originals.keys();
    phone.photoLibrary.willPick('retouched.png', await plainPhoto(7), assetId);
    phone.lose('local/photos');
    await expect(phone.library.open(phone.id)).rejects.toMatchObject({ fault: 'copyLost' });
    phone.photoLibrary.has = async () => true;
    phone.photoLibrary.fetch = () => Promise.reject(new Error('Offline'));
    await expect(phone.library.open(phone.id)).rejects.toMatchObject({ fault: 'copyLost' });
  });

  test('on a new phone is never "missing", and Find photos relinks every edit by hash', async () => {
    const old = await phoneWithEdit();
    const ids = [old.id, ...(await old.library.duplicate([old.id])), ...(await old.pick(2))];
    old.lose('local/');
    const phone = await libraryPhone({ database: old.disk.database, files: old.disk.files });
    const { library, services } = phone;
    services.photoLibrary.willPick('first on this phone.png', await plainPhoto(5), 'new');
    await library.pick();
    for (const id of ids)
      await expect(library.open(id)).rejects.toMatchObject({ fault: 'copyLost' });
    expect(library.availability.hasLostCopies).toBe(true);

    for (const shade of [2, 8, 1]) {
      services.photoLibrary.willPick('renamed.png', await plainPhoto(shade), `new-${shade}`);
    }
    await library.findPhotos();
    expect(phone.messages()).toEqual(['Found the photos of 3 edits']);
    expect(library.availability.hasLostCopies).toBe(false);
    expect(await phone.storage.files.list('photo')).toHaveLength(3);
    expect(await library.open(old.id)).toMatchObject({ assetId: 'new-1', recipe: exposed(1) });
  });
});

describe.each([
  'UPDATE recipes SET recipe = substr(recipe, 1, 40) WHERE editId = ?',
  "UPDATE recipes SET recipe = '{}' WHERE editId = ?",
  "UPDATE edits SET photoHash = '../x', width = 0 WHERE id = ?",
  'DELETE FROM recipes WHERE editId = ?',
])('after %s', (damage) => {
  test('the edit says so, keeps its row and files, and affects no other', async () => {
    const before = await libraryPhone();
    const [damaged, sound] = await before.pick(1, 2);
    const maskId = await before.storage.files.add('mask', Uint8Array.of(1));
    await before.change(damaged, withSelective(exposed(1), { maskId }));
    await before.storage.query(damage, [damaged]);
    const stored = () =>
      before.storage.query('SELECT * FROM edits LEFT JOIN recipes ON editId = id WHERE id = ?', [
        damaged,
      ]);
    const [row, files] = [await stored(), await before.storage.files.listAll()];

    const { library, storage } = await libraryPhone(before.disk);
    expect(library.all).toHaveLength(2);
    await expect(library.open(damaged)).rejects.toThrow('Edit is damaged');
    await library.batches.apply([damaged, sound], cropAction('1:1'));
    expect(library.batches.last).toBe('Cropped 1 of 2 photos to 1:1');
    expect([await stored(), await storage.files.listAll()]).toEqual([row, files]);

    await library.delete([damaged]);
    expect(await (await libraryPhone(before.disk)).storage.files.list('mask')).toEqual([]);
  });
});
