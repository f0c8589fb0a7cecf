import { expect, test } from 'vitest';
import { libraryPhone } from '../../../test/support/library-phone';
import { pngOf, relit } from '../../../test/support/relit-frames';
import { examplePixels } from '../../../test/support/rendering';
import { MatchStore } from './match-store';

/** One scene three times: as it was, a stop darker, and a copy whose original is deleted. */
async function openMatch() {
  const phone = await libraryPhone();
  const scene = await examplePixels('stream', { width: 48, height: 32 });
  for (const [name, gain] of Object.entries({ bright: 1, dark: 0.5, gone: 0.8 })) {
    phone.services.photoLibrary.willPick(name, await pngOf(relit(scene, [gain, gain, gain])), name);
  }
  const ids = await phone.library.pick();
  phone.services.photoLibrary.originals.delete('gone');
  return { phone, ids, matching: new MatchStore(phone, phone.library) };
}

test('a match is stored only when applied, with each photo’s amount, and can be taken up again', async () => {
  const { phone, ids, matching } = await openMatch();
  const [bright, dark] = ids;
  await matching.start(ids);
  expect(matching.progress).toBeNull();
  expect(matching.matchOf(dark)?.stops[1]).toBeCloseTo(1, 1);
  expect([...matching.leftOut]).toEqual(['gone: Original missing']);

  await matching.chooseReference(dark);
  matching.setAmount(bright, 60);
  expect((await phone.recipeOf(bright)).match).toBeNull();
  await matching.apply();
  const { match } = await phone.recipeOf(bright);
  expect(match?.amount).toBe(60);
  expect(match?.stops[1]).toBeCloseTo(-1, 1);
  expect((await phone.recipeOf(dark)).match).toBeNull();

  const again = new MatchStore(phone, phone.library);
  await again.start(ids);
  expect([again.referenceId, again.matchOf(bright)]).toEqual([dark, match]);
});

test('leaving while photos are read stops the work, without a word', async () => {
  const { phone, ids, matching } = await openMatch();
  const reading = matching.start(ids);
  matching.stop();
  await reading;
  expect([matching.edits, phone.shown]).toEqual([[], []]);
});
