/** Zips made on Windows may part their folders with backslashes. */
export const partsOf = (path: string): string[] => path.split(/[/\\]/);

const EXTENSION = /\.([a-z0-9]+)$/i;

export const extensionOf = (path: string): string => EXTENSION.exec(path)?.[1].toLowerCase() ?? '';

export const fileNameOf = (path: string): string => partsOf(path).pop() ?? path;

/** The file's name without folders or extension. */
export const stemOf = (path: string): string =>
  fileNameOf(path).replace(EXTENSION, '').normalize().trim() || 'Untitled';
