import { resolve } from 'node:path';
import { runCommand } from '../command';
import { runEach } from '../run-each';
import type { SampleRun } from './sample-check';

const report: SampleRun['report'] = (sample, faults, note = ''): void => {
  console.log(`  ${faults.length > 0 ? 'FAIL' : 'ok  '} ${sample}  ${note}`.trimEnd());
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
};

runCommand(async ([samples, ...filters], typedIn) => {
  if (!samples) throw new Error('Usage: npm run samples -- <folder> [name…]');
  await runEach(
    { folder: __dirname, except: ['main', 'sample-check'], filters },
    ({ check }: { check: (run: SampleRun) => Promise<void> }, scratch) =>
      check({ folder: resolve(typedIn, samples), scratch, report }),
  );
});
