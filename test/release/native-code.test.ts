import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { expect, test } from 'vitest';
import { dependencies } from '../../package.json';
import { autolinking, expoModules, nativePackages } from './autolinking';
import { ROOT } from './project';

const read = (...path: string[]) => readFileSync(join(ROOT, ...path), 'utf8');

const platforms = [
  { platform: 'ios', folders: ['ios', 'apple'], ours: ['cloud-backup', 'file-access'] },
  { platform: 'android', folders: ['android'], ours: ['file-access'] },
];

test.each(platforms)(
  'autolinking finds every native module on $platform',
  ({ platform, folders, ours }) => {
    const libraries = Object.keys(dependencies).filter((name) =>
      folders.some((folder) => existsSync(join(ROOT, 'node_modules', name, folder))),
    );
    const linked = [
      ...expoModules(platform).map(({ packageName }) => packageName),
      ...Object.keys(nativePackages(platform)),
    ];
    expect(libraries).toContain('onnxruntime-react-native');
    expect([...libraries, ...ours].filter((name) => !linked.includes(name))).toEqual([]);
  },
);

test('no native module is installed twice', () => {
  expect(JSON.parse(autolinking('verify', '--json'))).toHaveProperty('duplicates', []);
});

test('the native ONNX Runtime is pinned to a version that sends no telemetry', () => {
  const [folder, version] = ['node_modules/onnxruntime-react-native', '1.24.3'];
  expect(read(folder, 'android/build.gradle')).toContain(`onnxruntime-android:${version}@aar`);
  expect(read(folder, 'onnxruntime-react-native.podspec')).toContain(
    `"onnxruntime-c", "${version}"`,
  );
});

registerDynamicLanguage({ '.swift': swift, '.kt': kotlin });

/** The grammar marks text that it cannot place, and makes up an empty token for one that it misses. */
function faultsIn(node: SgNode): string[] {
  const isMadeUp = node.isLeaf() && !node.isNamed() && node.text() === '';
  if (node.kind() === 'ERROR' || isMadeUp) return [`line ${node.range().start.line + 1}`];
  return node.children().flatMap(faultsIn);
}

const sources = readdirSync(join(ROOT, 'modules'), { recursive: true, encoding: 'utf8' }).filter(
  (path) => /\.(swift|kt)$/.test(path),
);

test.each(sources)('%s parses', (path) => {
  const faults = (source: string) => faultsIn(parse(extname(path), source).root());
  const source = read('modules', path);
  expect(faults(source)).toEqual([]);
  expect(faults(source.replace('{', '{ )'))).not.toEqual([]);
});
