import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface LicensedPart {
  readonly name: string;
  readonly license: string;
  readonly text: string;
}

export const readFromRoot = (...path: string[]): string =>
  readFileSync(join(__dirname, '../..', ...path), 'utf8');

export const standardText = (license: string): string =>
  readFromRoot('dev/licenses/texts', `${license}.txt`);

/** Works that ship inside a package, under a license of their own. */
export const embeddedParts: readonly LicensedPart[] = [
  {
    name: 'U²-Net-p (subject detection model)',
    license: 'Apache-2.0',
    text: `By Xuebin Qin and others. It was trained on the DUTS data set, whose terms we have not confirmed.\n\n${standardText('Apache-2.0')}`,
  },
  {
    name: 'ONNX Runtime',
    license: 'MIT',
    text: `Copyright (c) Microsoft Corporation\n\n${standardText('MIT')}`,
  },
  {
    name: 'Skia',
    license: 'BSD-3-Clause',
    text: readFromRoot('node_modules/canvaskit-wasm/LICENSE').replace(/^\/\/|^-+$/gm, ''),
  },
  {
    name: 'SQLite',
    license: 'Public domain',
    text: 'Its authors have dedicated SQLite to the public domain.',
  },
];
