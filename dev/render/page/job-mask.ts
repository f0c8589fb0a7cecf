import type { SkImage } from '@shopify/react-native-skia';
import { createSubjectMasker } from '../../../modules/subject-masker';
import { noSubject } from '../../../src/domain/masking/no-subject';
import { Refusal } from '../../../src/domain/refusal';
import type { Source } from '../../../src/engine/scene';
import type { Assets } from '../../../src/ports/assets';
import { loadOnnxRuntime } from '../../browser/onnx-runtime';
import { browserCodecs } from '../../codecs/browser-codecs';
import { skia } from './skia';

const codecs = browserCodecs(skia);
const assets: Assets = {
  read: async (asset) => new Uint8Array(await (await fetch(String(asset))).arrayBuffer()),
};
const masker = createSubjectMasker({ skia, assets, codecs, loadRuntime: loadOnnxRuntime });

export async function maskOf({ preview }: Source): Promise<SkImage> {
  const png = await masker.mask(preview, {});
  const mask = png && (await codecs.decode(png));
  if (!mask) throw new Refusal(noSubject.message, noSubject.detail);
  return mask;
}
