import { base64 } from '@scure/base';
import { mypresetObject, type PortablePreset } from '../mypreset/mypreset';

/** About 20 ms on Hermes. A multiple of 3, so that the pieces' base64 joins up without padding. */
const LUT_PIECE = 3 * 16 * 1024;

/** A `.mypreset` in pieces, so that the caller can pause in the middle of its LUT. */
export function* mypresetPieces(
  preset: PortablePreset,
  extraFields: object = {},
): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  const emptied = { ...preset, lut: preset.lut && { ...preset.lut, bytes: new Uint8Array() } };
  const json = JSON.stringify({ ...mypresetObject(emptied), ...extraFields, lut: undefined });
  if (!preset.lut) {
    yield encoder.encode(json);
    return;
  }
  const { bytes } = preset.lut;
  yield encoder.encode(`${json.slice(0, -1)},"lut":"`);
  for (let from = 0; from < bytes.length; from += LUT_PIECE) {
    yield encoder.encode(base64.encode(bytes.subarray(from, from + LUT_PIECE)));
  }
  yield encoder.encode('"}');
}
