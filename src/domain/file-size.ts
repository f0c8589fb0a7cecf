import { GIGABYTE, KILOBYTE, MEGABYTE } from './units';

export function formatFileSize(bytes: number): string {
  if (bytes >= GIGABYTE) return `${(bytes / GIGABYTE).toFixed(1)} GB`;
  if (bytes >= MEGABYTE) return `${(bytes / MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(bytes / KILOBYTE)} KB`;
}
