import type { PresetFormat } from '../preset-format';
import { invalidPreset } from '../refusals';
import { readEmbeddedXmp } from './embedded-xmp';
import { readLrtemplate } from './lrtemplate';
import { presetFromSettings } from './preset-from-settings';
import { readXmp } from './xmp';

export const xmpFormat: PresetFormat = {
  extensions: ['xmp'],
  signature: /^\W*<(\?xml|\?xpacket|x:xmpmeta|rdf:RDF)/,
  sizeLimit: 'presetBytes',
  refuse: invalidPreset,
  read: (bytes, origin) => presetFromSettings(readXmp(new TextDecoder().decode(bytes)), origin),
};

export const lrtemplateFormat: PresetFormat = {
  extensions: ['lrtemplate'],
  signature: /^\W*s\s*=\s*\{/,
  sizeLimit: 'presetBytes',
  refuse: invalidPreset,
  read: (bytes, origin) => presetFromSettings(readLrtemplate(bytes), origin),
};

export const dngFormat: PresetFormat = {
  extensions: ['dng'],
  signature: /^(II\*|MM.\*)/,
  sizeLimit: 'dngBytes',
  refuse: invalidPreset,
  read: (bytes, origin) => presetFromSettings(readEmbeddedXmp(bytes), origin),
};

export const lightroomJpegFormat: PresetFormat = {
  ...dngFormat,
  extensions: ['jpg', 'jpeg'],
  signature: /^\xFF\xD8\xFF/,
  isPhoto: true,
};
