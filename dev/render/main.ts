import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { builtInPresets } from '../../src/domain/built-ins';
import { runCommand } from '../command';
import { withHeadlessRender } from './headless-render';

const USAGE = 'Usage: npm run -s render -- <jobs.json> | --presets';

async function renderAll(path: string): Promise<void> {
  const jobs: unknown = JSON.parse(new TextDecoder().decode(await readFile(path)));
  if (!Array.isArray(jobs)) throw new Error(`${path} must hold an array of jobs`);
  await withHeadlessRender({ folder: dirname(path) }, async (render) => {
    for (const job of jobs) {
      const result = await render.run(job);
      console.log(JSON.stringify(result));
      if ('error' in result) process.exitCode = 1;
    }
  });
}

runCommand(async (values, folder) => {
  const [first] = values;
  if (first === '--help') console.log(USAGE);
  else if (values.length !== 1) throw new Error(USAGE);
  else if (first !== '--presets') await renderAll(resolve(folder, first));
  else for (const { category, name } of builtInPresets) console.log(`${category}\t${name}`);
});
