import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/expo-cli';
import { builtInPresets } from '../../src/domain/built-ins';
import { ROOT, temporaryFolder } from './project';

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const HERMES_MAGIC = 'c61fbc03c103191f';
const MODEL_SHA256 = '309c8469258dda742793dce0ebea8e6dd393174f89934733ecc8b14c76f4ddd8';

const output = temporaryFolder();
const jsonAt = (path: string): unknown => JSON.parse(readFileSync(join(output, path), 'utf8'));
const hashOf = (path: string) => createHash('sha256').update(readFileSync(path)).digest('hex');
const filesIn = (folder: string, extension: string) =>
  readdirSync(join(ROOT, folder))
    .filter((name) => name.endsWith(extension))
    .map((name) => `/${folder}/${name}`);

beforeAll(() => runExpo(['export', '--source-maps', '--output-dir', output], ROOT));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const exported = () => (jsonAt('metadata.json') as Metadata).fileMetadata[platform];
  const sources = () => (jsonAt(`${exported().bundle}.map`) as { sources: string[] }).sources;

  test('is Hermes bytecode', () => {
    expect(readFileSync(join(output, exported().bundle)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('comes with the model and every example photo', () => {
    const hashes = exported().assets.map(({ path }) => hashOf(join(output, path)));
    const isLeftOut = (photo: string) => !hashes.includes(hashOf(join(ROOT, photo)));
    expect(hashes).toContain(MODEL_SHA256);
    expect(filesIn('assets/examples', '.jpg').filter(isLeftOut)).toEqual([]);
  });

  test('holds every built-in preset', () => {
    const bytecode = readFileSync(join(output, exported().bundle));
    expect(builtInPresets.filter(({ name }) => !bytecode.includes(name))).toEqual([]);
  });

  test("holds the phone's adapters, and nothing from dev/ or test/", () => {
    expect(sources()).toContain('/src/platform/photo-library.ts');
    const strays =
      /^\/(dev|test)\/|\.test\.tsx?$|\/(canvaskit-wasm|libheif-js|onnxruntime-web|@sqlite\.org)\//;
    expect(sources().filter((path) => strays.test(path))).toEqual([]);
  });
});
