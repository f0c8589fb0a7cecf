import { type } from 'arktype';
import express, { json, Router, urlencoded, type ErrorRequestHandler, type Express } from 'express';
import { STAND_INS } from '../protocol';
import { dataRoutes } from './data-routes';
import { devPage } from './dev-page';
import { onnxFiles } from './onnx-files';
import { ownPageOnly } from './own-page-only';
import type { Phone } from './phone';

const rememberedInstall = type({ id: 'string | null' });
const original = type({ assetId: 'string.hex' });
const changes = type('object');

const sendFailure: ErrorRequestHandler = (error, _request, response, next): void => {
  if (response.headersSent) next(error);
  else response.status(400).type('text').send(String(error));
};

function phoneRoutes(phone: Phone): Router {
  const routes = Router().use(json(), urlencoded());
  routes.get('/', async (_request, response) => {
    response.send(await devPage(phone));
  });
  routes.get('/switches', (_request, response) => {
    response.json(phone.switches);
  });
  routes.post('/switches', async (request, response) => {
    await phone.set(changes.assert(request.body));
    response.sendStatus(204);
  });
  routes.post('/install', async (request, response) => {
    response.json(await phone.install(rememberedInstall.assert(request.body).id));
  });
  routes.post('/uninstall', async (_request, response) => {
    await phone.uninstall();
    response.sendStatus(204);
  });
  routes.post('/delete-original', async (request, response) => {
    await phone.deleteOriginal(original.assert(request.body).assetId);
    response.redirect(303, STAND_INS);
  });
  return routes;
}

/** Passes every request that is not its own on to whatever serves the app. */
export const standIns = (phone: Phone): Express =>
  express()
    .use(STAND_INS, ownPageOnly, dataRoutes(phone.data), phoneRoutes(phone), sendFailure)
    .use(`${STAND_INS}/onnx`, onnxFiles)
    // SQLite's worker looks for this beside its own script, and logs errors before it looks elsewhere.
    .get('/*folder/sqlite3.wasm', (_request, response) => {
      response.sendFile(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'), {
        dotfiles: 'allow',
      });
    });
