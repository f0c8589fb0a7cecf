import type { Renderer } from '../engine/renderer';
import type { Services } from '../ports/services';
import type { Storage } from '../storage/storage';
import type { Notices } from './notices';
import type { Scenes } from './scenes/scenes';
import type { Settings } from './settings/settings';

/** What every store may build on. */
export interface Core {
  readonly services: Services;
  readonly storage: Storage;
  readonly settings: Settings;
  readonly notices: Notices;
  readonly renderer: Renderer;
  readonly scenes: Scenes;
}
