import type { Renderer } from '../engine/renderer';
import type { Device } from '../ports/device';
import type { Services } from '../ports/services';

export interface ImagingServices extends Pick<Services, 'skia' | 'codecs' | 'limits'> {
  readonly device: Pick<Device, 'on' | 'inForeground'>;
}

/** The part of the app that reading and writing photos needs. */
export interface ImagingHost {
  readonly services: ImagingServices;
  readonly renderer: Renderer;
}
