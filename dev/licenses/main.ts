// Writes assets/licenses.json, which Settings shows. Takes the folder of an
// `expo export --source-maps` for the phones, to learn which packages their bundles hold.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type } from 'arktype';
import { dependencies } from '../../package.json';
import { embeddedParts, readFromRoot, standardText, type LicensedPart } from './embedded-parts';

const root = join(__dirname, '../..');
const manifest = type('string.json.parse').to({ license: 'string' });
const sourceMap = type('string.json.parse').to({ sources: 'string[]' });
const PACKAGE_FOLDER = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function bundledFolders(exportFolder: string): string[] {
  return readdirSync(exportFolder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => sourceMap.assert(readFileSync(join(exportFolder, file), 'utf8')).sources)
    .flatMap((source) => PACKAGE_FOLDER.exec(source) ?? [])
    .filter((folder) => existsSync(join(root, folder, 'package.json')));
}

function partIn(folder: string): LicensedPart {
  const { license } = manifest.assert(readFromRoot(folder, 'package.json'));
  const texts = readdirSync(join(root, folder))
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => readFromRoot(folder, file));
  const name = folder.replace(/.*node_modules\//, '');
  return { name, license, text: texts.join('\n\n') || standardText(license) };
}

/** A phone wraps the lines itself. */
const unwrapped = (text: string): string =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

const direct = Object.keys(dependencies).map((name) => `node_modules/${name}`);
const folders = new Set([...direct, ...process.argv.slice(2).flatMap(bundledFolders)]);
const packages = Array.from(folders, partIn).sort((a, b) => a.name.localeCompare(b.name, 'en'));
const byName = new Map([...embeddedParts, ...packages].map((part) => [part.name, part]));
const parts = Array.from(byName.values(), (part) => ({ ...part, text: unwrapped(part.text) }));
writeFileSync(join(root, 'assets/licenses.json'), `${JSON.stringify(parts, null, 2)}\n`);
