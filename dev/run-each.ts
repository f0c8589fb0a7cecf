import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

interface Scripts {
  readonly folder: string;
  /** Files in the folder that are not scripts. */
  readonly except?: readonly string[];
  /** Only the scripts whose names hold one of these; all of them if there is none. */
  readonly filters: readonly string[];
}

/** Runs a folder's scripts in turn, each with a scratch folder. One that throws stops no other. */
export async function runEach<Module>(
  { folder, except = [], filters }: Scripts,
  run: (module: Module, scratch: string) => Promise<void>,
): Promise<void> {
  const files = (await readdir(folder)).filter((file) => /^[\w-]+\.ts$/.test(file));
  const all = files.map((file) => basename(file, '.ts')).filter((name) => !except.includes(name));
  const names = all.filter((name) => !filters.length || filters.some((one) => name.includes(one)));
  if (names.length === 0) throw new Error(`Nothing to run. The names are: ${all.join(', ')}`);

  for (const name of names) {
    console.log(`\n${name}`);
    const scratch = await mkdtemp(join(tmpdir(), `photo-editor-${name}-`));
    try {
      await run((await import(pathToFileURL(join(folder, `${name}.ts`)).href)) as Module, scratch);
    } catch (error) {
      console.error(error);
      process.exitCode = 1;
    } finally {
      await rm(scratch, { recursive: true, force: true });
    }
  }
}
