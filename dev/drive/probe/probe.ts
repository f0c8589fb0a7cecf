import { join } from 'node:path';
import { build } from 'esbuild';
import type { AppDriver } from '../app-driver';
import type * as InPage from './in-page';

type Calls = typeof InPage;

/** Calls a function of `in-page.ts`. */
export type Probe = <Name extends keyof Calls>(
  name: Name,
  ...values: Parameters<Calls[Name]>
) => Promise<Awaited<ReturnType<Calls[Name]>>>;

declare const probe: Record<string, (...values: unknown[]) => never>;

/** Starts the app with counters on Skia, WebGL and React. The app knows nothing of them. */
export async function openWithProbe(app: AppDriver): Promise<Probe> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'in-page.ts')],
    bundle: true,
    write: false,
    globalName: 'this.probe',
  });
  await app.page.addInitScript(outputFiles[0].text);
  await app.open();
  const call: Probe = (name, ...values) =>
    app.page.evaluate((asked) => probe[asked.name](...asked.values), {
      name,
      values,
    });
  await call('watchSkia');
  return call;
}
