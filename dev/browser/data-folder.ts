import { dataUrl, type Entry } from '../protocol';
import { post, request } from './server';

const asBlob = (content: Blob | Uint8Array): Blob => new Blob([content as BlobPart]);

async function write(path: string, content: Blob | Uint8Array): Promise<void> {
  await request(dataUrl('file', path), { method: 'PUT', body: asBlob(content) });
}

/** The server's `DataFolder`, as the page reaches it. */
export const dataFolder = {
  /** Null when there is no such file. */
  async open(path: string): Promise<Response | null> {
    const response = await request(dataUrl('file', path));
    return response.status === 204 ? null : response;
  },

  async entry(path: string): Promise<Entry | null> {
    return (await request(dataUrl('entry', path))).json() as Promise<Entry | null>;
  },

  async files(folder: string): Promise<Entry[]> {
    const entries = (await (await request(dataUrl('list', folder))).json()) as Entry[];
    return entries.filter(({ isFolder }) => !isFolder);
  },

  write,

  /** The pieces gather as blobs, which the browser keeps outside the page's memory. */
  async writePieces(path: string, pieces: AsyncIterable<Uint8Array>): Promise<void> {
    const blobs: Blob[] = [];
    for await (const piece of pieces) blobs.push(asBlob(piece));
    await write(path, new Blob(blobs));
  },

  async copy(from: string, to: string): Promise<void> {
    await post('copy', { from, to });
  },

  async move(from: string, to: string): Promise<void> {
    await post('move', { from, to });
  },

  async remove(path: string): Promise<void> {
    await request(dataUrl('file', path), { method: 'DELETE' });
  },
};
