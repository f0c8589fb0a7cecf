import { Skia } from '@shopify/react-native-skia';
import type { ComponentType } from 'react';
import { createSubjectMasker } from '../../modules/subject-masker';
import { createApp } from '../../src/create-app';
import { defaultLimits } from '../../src/domain/limits';
import { clock } from '../../src/platform/clock';
import { database } from '../../src/platform/database';
import { identity } from '../../src/platform/identity';
import { browserCodecs } from '../codecs/browser-codecs';
import { folders, type Install } from '../protocol';
import { browserAssets } from './assets';
import { folderCloudBackup } from './cloud-backup';
import { browserDevice } from './device';
import { browserDocuments } from './documents';
import { folderFiles, type Locate } from './files';
import { loadOnnxRuntime } from './onnx-runtime';
import { folderPhotoLibrary } from './photo-library';
import { downloadSharing } from './sharing';

/** The phone's own adapters where their libraries run in a browser, and stand-ins elsewhere. */
export function createBrowserApp(install: Install): ComponentType {
  const locate: Locate = (path) => `${folders.installs}/${install.id}/${path}`;
  const imaging = { skia: Skia, assets: browserAssets, codecs: browserCodecs(Skia) };
  return createApp({
    ...imaging,
    database,
    files: folderFiles(locate),
    photoLibrary: folderPhotoLibrary(locate),
    documents: browserDocuments,
    sharing: downloadSharing(locate),
    cloudBackup: folderCloudBackup,
    subjectMasker: createSubjectMasker({ ...imaging, loadRuntime: loadOnnxRuntime }),
    device: browserDevice,
    clock,
    identity,
    limits: { ...defaultLimits, ...install.limits },
  });
}
