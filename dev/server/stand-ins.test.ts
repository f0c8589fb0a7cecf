import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { basename } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startHost, type Host } from '../drive/host';
import { dataUrl, STAND_INS } from '../protocol';
import { Phone } from './phone';

let host: Host;
beforeEach(async () => void (host = await startHost()));
afterEach(() => host.close());

const put = (path: string, body: string) =>
  fetch(host.url + dataUrl('file', path), { method: 'PUT', body });

const post = (route: string, body: object) =>
  fetch(`${host.url}${STAND_INS}/${route}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });

async function statusWith(headers: Record<string, string>) {
  const request = get(`${host.url}${STAND_INS}/switches`, { headers });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return response.resume().statusCode;
}

test('the server answers its own page alone', async () => {
  expect(await statusWith({ origin: host.url, 'sec-fetch-site': 'same-origin' })).toBe(200);
  expect(await statusWith({ origin: 'https://other.example' })).toBe(403);
  expect(await statusWith({ 'sec-fetch-site': 'same-site' })).toBe(403);
  expect(await statusWith({ host: 'other.example' })).toBe(403);
});

test('no path leads out of the data folder', async () => {
  const neighbor = `${host.phone.data.root}-neighbor`;
  const outside = `../${basename(neighbor)}`;
  await put('library/a.jpg', 'photo');
  const written = await fetch(`${host.url}${STAND_INS}/file/${encodeURIComponent(outside)}`, {
    method: 'PUT',
    body: 'x',
  });
  const moved = await post('move', { from: 'library/a.jpg', to: outside });

  expect([written.status, moved.status, existsSync(neighbor)]).toEqual([400, 400, false]);
});

test("the dev page lists the library, and a file's name stays text", async () => {
  await put('library/<b>"a".jpg', 'photo');
  const page = await (await fetch(host.url + STAND_INS)).text();
  expect(page).toContain('&lt;b&gt;&quot;a&quot;.jpg');
  expect(page).not.toContain('<b>');
});

test('a switch outlives the server, and takes only its own choices', async () => {
  expect((await post('switches', { cloud: 'slow' })).ok).toBe(true);
  expect((await post('switches', { cloud: 'sideways' })).ok).toBe(false);
  expect(new Phone(host.phone.data.root).switches.cloud).toBe('slow');
});

test('an uninstall ends the install and leaves the cloud', async () => {
  const { id } = await host.phone.install(null);
  await put('cloud/presets-backup.json', '[]');
  expect((await host.phone.install(id)).id).toBe(id);

  await post('uninstall', {});
  expect((await host.phone.install(id)).id).not.toBe(id);
  expect(await host.phone.data.list('cloud')).toHaveLength(1);
});
