import { copyFileSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import plist from '@expo/plist';
import { DOMParser } from '@xmldom/xmldom';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/expo-cli';
import { presetFormats } from '../../src/formats/preset-formats';
import { linkedAndroidFolders } from './autolinking';
import { ROOT, temporaryFolder } from './project';

const project = temporaryFolder();
const read = (path: string) => readFileSync(join(project, path), 'utf8');

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts'])
    copyFileSync(join(ROOT, name), join(project, name));
  for (const name of ['assets', 'modules', 'node_modules', 'plugins', 'src'])
    symlinkSync(join(ROOT, name), join(project, name));
  await runExpo(['prebuild', '--no-install'], project);
});

describe('the iOS project', () => {
  interface Info {
    [key: `UT${string}`]: {
      UTTypeIdentifier: string;
      UTTypeTagSpecification: Record<string, string[]>;
    }[];
    CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
  }
  const plistOf = (name: string) => plist.parse(read(`ios/Safelight/${name}`)) as Info;

  test('explains photo access in its own words, and asks for no camera, microphone or location', () => {
    // A build phase of expo-dev-client takes the local network's text out of a release.
    const texts = Object.entries(plistOf('Info.plist')).filter(([key]) =>
      /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    expect(Object.fromEntries(texts)).toEqual({
      NSPhotoLibraryUsageDescription: expect.stringContaining('never leave this device'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('saves your edited photos'),
    });
  });

  test('has a URL scheme and the scene life cycle, without which a release does not launch', () => {
    expect(plistOf('Info.plist')).toHaveProperty(
      'CFBundleURLTypes.0.CFBundleURLSchemes.0',
      'safelight',
    );
    expect(plistOf('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });

  // A JPEG can carry a preset too, but tapping a photo must not offer an import.
  const extensions = presetFormats
    .map((format) => format.extensions[0])
    .filter((each) => each !== 'jpg');
  const systemTypes: Record<string, string> = {
    zip: 'public.zip-archive',
    dng: 'com.adobe.raw-image',
  };

  test.each([...extensions, 'zip'])('opens a tapped .%s file', (extension) => {
    const info = plistOf('Info.plist');
    const declared = [...info.UTExportedTypeDeclarations, ...info.UTImportedTypeDeclarations].find(
      (type) => type.UTTypeTagSpecification['public.filename-extension'].includes(extension),
    );
    const opened = info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
    expect(opened).toContain(declared?.UTTypeIdentifier ?? systemTypes[extension]);
    expect(info).toHaveProperty('LSSupportsOpeningDocumentsInPlace', true);
  });

  test('is entitled to the iCloud container that is named after it', () => {
    const [, identifier] = /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.-]+)/.exec(
      read('ios/Safelight.xcodeproj/project.pbxproj'),
    )!;
    expect(plistOf('Safelight.entitlements')).toMatchObject({
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${identifier}`],
      'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${identifier}`],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
    });
  });

  test('declares no tracking and no collected data', () => {
    expect(plistOf('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each(['AppIcon.appiconset', 'SplashScreenBackground.colorset'])('has a dark %s', (set) => {
    expect(read(`ios/Safelight/Images.xcassets/${set}/Contents.json`)).toContain('"dark"');
  });
});

describe('the Android project', () => {
  /** The attributes of each such element, without their prefixes. */
  function elements(path: string, tag: string) {
    const found = new DOMParser().parseFromString(read(path), 'text/xml').getElementsByTagName(tag);
    return [...found].map((element): Record<string, string> =>
      Object.fromEntries(
        [...element.attributes].map(({ localName, value }) => [localName!, value]),
      ),
    );
  }
  const MAIN = 'android/app/src/main/AndroidManifest.xml';
  const linkedFolders = linkedAndroidFolders();

  /** As Gradle merges them: the libraries, then the main manifest, then the build type's. */
  function permissionsOf(buildType: string) {
    const libraries = linkedFolders.map((folder) =>
      join(relative(ROOT, folder), 'src/main/AndroidManifest.xml'),
    );
    const manifests = [...libraries, MAIN, `android/app/src/${buildType}/AndroidManifest.xml`];
    const granted = new Set<string>();
    for (const path of manifests.filter((each) => existsSync(join(project, each)))) {
      for (const { name, node } of elements(path, 'uses-permission'))
        granted[node === 'remove' ? 'delete' : 'add'](name);
    }
    return [...granted];
  }

  test('asks for nothing but vibration in a release', () => {
    expect(permissionsOf('release')).toEqual(['android.permission.VIBRATE']);
  });

  test('can reach Metro in a development build', () => {
    expect(permissionsOf('debug')).toContain('android.permission.INTERNET');
  });

  test('runs only where a save needs no storage permission', () => {
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=30');
  });

  test('keeps the copies of photos out of backups and of transfers to a new phone', () => {
    const [application] = elements(MAIN, 'application');
    const excludedBy = (rules: string) =>
      elements(`android/app/src/main/res/${rules.slice(1)}.xml`, 'exclude');
    const local = { domain: 'file', path: 'local/' };
    expect(excludedBy(application.fullBackupContent)).toEqual([local]);
    expect(excludedBy(application.dataExtractionRules)).toEqual([local, local]);
  });

  test.each(['application/octet-stream', 'application/zip'])(
    'opens a tapped %s file',
    (mimeType) => {
      expect(elements(MAIN, 'data')).toContainEqual({ scheme: 'content', mimeType });
    },
  );

  test('has a dark splash screen', () => {
    expect(read('android/app/src/main/res/values-night/colors.xml')).toContain(
      'splashscreen_background',
    );
  });
});
