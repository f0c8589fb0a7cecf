import type { Skia } from '@shopify/react-native-skia';
import type { Limits } from '../domain/limits';
import type { Assets } from './assets';
import type { Clock } from './clock';
import type { CloudBackup } from './cloud-backup';
import type { Codecs } from './codecs';
import type { Database } from './database';
import type { Device } from './device';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Identity } from './identity';
import type { PhotoLibrary } from './photo-library';
import type { Sharing } from './sharing';
import type { SubjectMasker } from './subject-masker';

/** Everything that the app needs from its host. Each entry point hands in its own. */
export interface Services {
  readonly skia: typeof Skia;
  readonly database: Database;
  readonly files: Files;
  readonly assets: Assets;
  readonly photoLibrary: PhotoLibrary;
  readonly codecs: Codecs;
  readonly documents: Documents;
  readonly sharing: Sharing;
  readonly cloudBackup: CloudBackup;
  readonly subjectMasker: SubjectMasker;
  readonly device: Device;
  readonly clock: Clock;
  readonly identity: Identity;
  readonly limits: Limits;
}
