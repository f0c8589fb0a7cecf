import { type } from 'arktype';
import { json, Router, type Request } from 'express';
import type { DataFolder } from './data-folder';

const transfer = type({ from: 'string', to: 'string' });

const pathOf = (request: Request<{ path: string[] }>): string => request.params.path.join('/');

/** The data folder over HTTP, for `dev/browser/data-folder.ts`. */
export function dataRoutes(data: DataFolder): Router {
  const routes = Router();
  routes.get('/file/*path', async (request, response) => {
    // A missing file is an everyday answer, which a 404 would log as an error.
    if (!(await data.entry(pathOf(request)))) return response.sendStatus(204);
    const headers = { 'Content-Security-Policy': 'sandbox' };
    return response.sendFile(data.locate(pathOf(request)), { dotfiles: 'allow', headers });
  });
  routes.put('/file/*path', async (request, response) => {
    await data.write(pathOf(request), request);
    response.end();
  });
  routes.delete('/file/*path', async (request, response) => {
    await data.remove(pathOf(request));
    response.end();
  });
  routes.get('/entry/*path', async (request, response) => {
    response.json(await data.entry(pathOf(request)));
  });
  routes.get('/list/*path', async (request, response) => {
    response.json(await data.list(pathOf(request)));
  });
  for (const verb of ['copy', 'move'] as const) {
    routes.post(`/${verb}`, json(), async (request, response) => {
      const { from, to } = transfer.assert(request.body);
      await data[verb](from, to);
      response.end();
    });
  }
  return routes;
}
