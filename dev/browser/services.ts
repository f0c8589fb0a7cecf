import { Skia } from '@shopify/react-native-skia';
import { defaultLimits } from '../../src/domain/limits';
import { clock } from '../../src/platform/clock';
import { database } from '../../src/platform/database';
import { identity } from '../../src/platform/identity';
import type { Services } from '../../src/ports/services';
import { browserCodecs } from '../codecs/browser-codecs';
import { folders, type Install } from '../protocol';
import { browserAssets } from './assets';
import { folderCloudBackup } from './cloud-backup';
import { browserDevice } from './device';
import { browserDocuments } from './documents';
import { folderFiles, type Locate } from './files';
import { folderPhotoLibrary } from './photo-library';
import { downloadSharing } from './sharing';

/** The phone's own adapters where their libraries run in a browser, and stand-ins elsewhere. */
export function browserServices(install: Install): Services {
  const locate: Locate = (path) => `${folders.installs}/${install.id}/${path}`;
  return {
    skia: Skia,
    database,
    files: folderFiles(locate),
    assets: browserAssets,
    photoLibrary: folderPhotoLibrary(locate),
    codecs: browserCodecs(Skia),
    documents: browserDocuments,
    sharing: downloadSharing(locate),
    cloudBackup: folderCloudBackup,
    subjectMasker: { mask: () => Promise.resolve(null) },
    device: browserDevice,
    clock,
    identity,
    limits: { ...defaultLimits, ...install.limits },
  };
}
