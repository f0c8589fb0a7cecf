import type { Limits } from '../src/domain/limits';

/** Where the stand-ins' server and its page live, beside the app. */
export const STAND_INS = '/stand-ins';

/** The dev page tells open app tabs about these over a `BroadcastChannel`. */
export const SIGNAL_CHANNEL = 'stand-ins';
export type Signal = 'reinstall' | 'memoryWarning';

/** The folders under `DEV_DATA`. */
export const folders = {
  library: 'library',
  /** Picked photos, each in a folder named by its asset id. */
  originals: 'originals',
  shared: 'shared',
  cloud: 'cloud',
  /** The app's own files, a folder for each browser profile. */
  installs: 'installs',
} as const;

export interface Entry {
  readonly name: string;
  readonly size: number;
  readonly modifiedAt: number;
  readonly isFolder: boolean;
}

export interface Install {
  readonly id: string;
  readonly limits: Partial<Limits>;
}

export const dataUrl = (route: 'file' | 'entry' | 'list', path: string): string =>
  `${STAND_INS}/${route}/${path.split('/').map(encodeURIComponent).join('/')}`;
