import { Skia } from '@shopify/react-native-skia';
import { registerRootComponent } from 'expo';
import { createCloudBackup } from './modules/cloud-backup';
import { createSubjectMasker } from './modules/subject-masker';
import { createApp } from './src/create-app';
import { defaultLimits } from './src/domain/limits';
import { assets } from './src/platform/assets';
import { clock } from './src/platform/clock';
import { codecs } from './src/platform/codecs';
import { database } from './src/platform/database';
import { createDevice } from './src/platform/device';
import { documents } from './src/platform/documents';
import { files } from './src/platform/files';
import { identity } from './src/platform/identity';
import { photoLibrary } from './src/platform/photo-library';
import { pickedFile } from './src/platform/picked-file';
import { sharing } from './src/platform/sharing';

const imaging = { skia: Skia, assets, codecs };

registerRootComponent(
  createApp({
    ...imaging,
    database,
    files,
    photoLibrary,
    documents,
    sharing,
    cloudBackup: createCloudBackup({ files, clock, openFile: pickedFile }),
    subjectMasker: createSubjectMasker({
      ...imaging,
      loadRuntime: () => import('onnxruntime-react-native'),
    }),
    device: createDevice(clock),
    clock,
    identity,
    limits: defaultLimits,
  }),
);
