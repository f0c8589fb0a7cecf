import { Refusal } from '../../../src/domain/refusal';

async function request(name: string, failure: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(`/file?name=${encodeURIComponent(name)}`, options);
  if (!response.ok) throw new Refusal(failure, await response.text());
  return response;
}

/** `name` is a key of the `HeadlessPage`'s files. */
export async function readFile(name: string): Promise<Uint8Array> {
  const response = await request(name, 'File could not be read', { cache: 'no-store' });
  return new Uint8Array(await response.arrayBuffer());
}

export async function writeFile(name: string, bytes: Uint8Array): Promise<void> {
  const body = new Blob([bytes as Uint8Array<ArrayBuffer>]);
  await request(name, 'File could not be written', { method: 'PUT', body });
}
