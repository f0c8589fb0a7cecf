import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { basename, dirname, extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { build } from 'esbuild';
import express, { Router, type RequestHandler } from 'express';
import { problemOf } from '../../src/domain/refusal';
import { STAND_INS } from '../protocol';
import { onnxFiles } from '../server/onnx-files';
import { ownPageOnly } from '../server/own-page-only';

const CANVASKIT = dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
const PAGE = '<!doctype html><link rel="icon" href="data:,"><script src="/canvaskit.js"></script>';

/** The only files that the page may read or write: their paths, by the name that it uses. */
export type SharedFiles = Map<string, string>;

async function bundleOf(entry: string): Promise<Router> {
  const { outputFiles } = await build({
    entryPoints: { entry },
    bundle: true,
    format: 'esm',
    splitting: true,
    outdir: 'unwritten',
    write: false,
    publicPath: '/',
    loader: { '.jpg': 'file', '.onnx': 'file' },
    define: { global: 'globalThis' },
    logLevel: 'error',
  });
  const router = Router();
  for (const { path, contents } of outputFiles) {
    router.get(`/${basename(path)}`, (_, response) => response.type(extname(path)).end(contents));
  }
  return router;
}

const sharedFiles =
  (files: SharedFiles): RequestHandler =>
  async (request, response) => {
    const { name } = request.query;
    const path = typeof name === 'string' && files.get(name);
    try {
      if (!path) throw new Error('No job names this file');
      if (request.method === 'PUT') {
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, await buffer(request));
      }
      response.end(request.method === 'GET' ? await readFile(path) : '');
    } catch (error) {
      response.status(409).type('text').send(problemOf(error, '').detail);
    }
  };

/** Serves one module, with CanvasKit beside it, on loopback. */
export async function servePage(
  entry: string,
  files: SharedFiles,
): Promise<{ url: string; close: () => void }> {
  const server = express()
    .use(ownPageOnly)
    .get('/', (_, response) => response.send(PAGE))
    .all('/file', sharedFiles(files))
    .use(`${STAND_INS}/onnx`, onnxFiles)
    .use(await bundleOf(entry), express.static(CANVASKIT))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
