import { cubeFormat } from './cube/cube-format';
import { extensionOf } from './file-name';
import {
  dngFormat,
  lightroomJpegFormat,
  lrtemplateFormat,
  xmpFormat,
} from './lightroom/lightroom-formats';
import { mypresetFormat } from './mypreset/mypreset';
import type { PresetFormat } from './preset-format';

/** Every format that imports. Of one look in several formats, a pack keeps the first. */
export const presetFormats: readonly PresetFormat[] = [
  mypresetFormat,
  xmpFormat,
  lrtemplateFormat,
  dngFormat,
  lightroomJpegFormat,
  cubeFormat,
];

export const formatNamed = (path: string): PresetFormat | undefined =>
  presetFormats.find((format) => format.extensions.includes(extensionOf(path)));
