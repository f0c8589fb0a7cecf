import { MEGABYTE } from './limits';

const KILOBYTE = 1024;
const GIGABYTE = 1024 * MEGABYTE;

export function formatFileSize(bytes: number): string {
  if (bytes >= GIGABYTE) return `${(bytes / GIGABYTE).toFixed(1)} GB`;
  if (bytes >= MEGABYTE) return `${(bytes / MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(bytes / KILOBYTE)} KB`;
}
