import { STAND_INS } from '../protocol';
import { parseSwitches, type Switches } from '../switches';

export async function request(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, { cache: 'no-store', ...init });
  if (!response.ok) throw new Error(await response.text());
  return response;
}

export const post = (route: string, body: object): Promise<Response> =>
  request(`${STAND_INS}/${route}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });

/** Asked for at each use, so that a switch on the dev page acts at once. */
export async function currentSwitches(): Promise<Switches> {
  return parseSwitches(await (await request(`${STAND_INS}/switches`)).json());
}
