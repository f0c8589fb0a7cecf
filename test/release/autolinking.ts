import { execFileSync } from 'node:child_process';
import { ROOT } from './project';

interface ExpoModule {
  packageName: string;
  projects?: { sourceDir: string }[];
}

interface NativePackage {
  platforms: Record<string, { sourceDir: string }>;
}

export const autolinking = (...args: string[]) =>
  execFileSync('node_modules/.bin/expo-modules-autolinking', args, { cwd: ROOT, encoding: 'utf8' });

export function expoModules(platform: string) {
  const json = autolinking(
    'resolve',
    '--json',
    '--platform',
    platform === 'ios' ? 'apple' : platform,
  );
  return (JSON.parse(json) as { modules: ExpoModule[] }).modules;
}

export function nativePackages(platform: string) {
  const json = autolinking('react-native-config', '--json', '--platform', platform);
  return (JSON.parse(json) as { dependencies: Record<string, NativePackage> }).dependencies;
}

export const linkedAndroidFolders = () =>
  [
    ...expoModules('android').flatMap(({ projects = [] }) => projects),
    ...Object.values(nativePackages('android')).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
