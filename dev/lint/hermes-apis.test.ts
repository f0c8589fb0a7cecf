import { resolve } from 'node:path';
import { TSESLint } from '@typescript-eslint/utils';
import ts from 'typescript';
import { parser } from 'typescript-eslint';
import { expect, test } from 'vitest';
import { hermesApis } from './hermes-apis.mjs';

function refusedLines(lines: string[]) {
  const [file, code] = [resolve('sample.ts'), lines.join(';\n')];
  const options = { target: ts.ScriptTarget.ESNext, types: [] };
  const host = ts.createCompilerHost(options, true);
  host.readFile = (path) => (path === file ? code : ts.sys.readFile(path));
  const config: TSESLint.FlatConfig.Config = {
    files: ['*.ts'],
    languageOptions: {
      parser,
      parserOptions: { programs: [ts.createProgram([file], options, host)] },
    },
    plugins: { phone: { rules: { hermesApis } } },
    rules: { 'phone/hermesApis': 'error' },
  };
  return new TSESLint.Linter().verify(code, [config], file).map(({ line }) => lines[line - 1]);
}

test('the rule refuses what a phone lacks, and nothing that only has the same name', () => {
  const lacking = [
    '[2, 1].toSorted()',
    'Object.groupBy([1], String)',
    'new Set([1]).values().map(String)',
    'new Set([1]).union(new Set([2]))',
    'new AbortController().signal.throwIfAborted()',
    "new Intl.ListFormat('en')",
  ];
  const present = [
    '[1].map(String).at(-1)',
    '({ reason: 1, union: 2 }).reason',
    'new Intl.NumberFormat()',
  ];
  expect(refusedLines([...lacking, ...present])).toEqual(lacking);
});
