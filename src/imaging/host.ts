import type { Renderer } from '../engine/renderer';
import type { Services } from '../ports/services';

export type ImagingServices = Pick<Services, 'skia' | 'codecs' | 'limits'>;

/** The part of the app that reading and writing photos needs. */
export interface ImagingHost {
  readonly services: ImagingServices;
  readonly renderer: Renderer;
}
