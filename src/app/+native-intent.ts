import { handedIn } from '../state/handed-in';

/** A file that another app opens with this one arrives as a link. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):/.test(path)) return path;
  handedIn.add(path);
  return '/sheets/import';
}
