import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** A file is read through the Java heap, whose usual limit a 128 MB DNG would pass. */
const withLargeHeap: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:largeHeap'] =
      'true';
    return mod;
  });

export default withLargeHeap;
