import type { PickedFile } from '../../src/ports/files';

/** The browser's file chooser. Empty when the user cancels. */
export function chooseFiles(options: { accept?: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  // Nothing opens this address. An object URL would keep the file in memory for good.
  uri: `chosen:${file.name}`,
  read: async (offset = 0, length = file.size) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});
