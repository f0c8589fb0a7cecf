import { defaultLimits, type Limits } from '../../../src/domain/limits';
import { Renderer } from '../../../src/engine/renderer';
import type { ImagingHost } from '../../../src/imaging/host';
import { browserCodecs } from '../../codecs/browser-codecs';
import { skia } from './skia';

/** A headless page never goes to the background. */
const device: ImagingHost['services']['device'] = {
  inForeground: () => Promise.resolve(),
  on: () => () => undefined,
};

export function pageHost(given: Partial<Limits> = {}): ImagingHost {
  const limits = { ...defaultLimits, ...given };
  const services = { skia, codecs: browserCodecs(skia), limits, device };
  return { services, renderer: new Renderer(skia, limits) };
}
