import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** A development build needs these, to reach Metro and to show its errors. */
const DEVELOPMENT_ONLY = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'SYSTEM_ALERT_WINDOW',
];

/** Gradle merges this over the main manifest and over every library's. */
const releaseManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEVELOPMENT_ONLY.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    })),
  },
};

/** `local/` holds the copies of photos and their thumbnails. */
const allButLocal = { exclude: { $: { domain: 'file', path: 'local/' } } };

const xmlFiles = {
  'release/AndroidManifest.xml': releaseManifest,
  // Android 11 reads the first of these, and later versions the second.
  'main/res/xml/backup_rules.xml': { 'full-backup-content': allButLocal },
  'main/res/xml/data_extraction_rules.xml': {
    'data-extraction-rules': { 'cloud-backup': allButLocal, 'device-transfer': allButLocal },
  },
};

const withXmlFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [file, xml] of Object.entries(xmlFiles)) {
        await XML.writeXMLAsync({
          path: join(mod.modRequest.platformProjectRoot, 'app/src', file),
          xml,
        });
      }
      return mod;
    },
  ]);

/** No network in a release, and no photos in device backups. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(withXmlFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

export default withAndroidPrivacy;
