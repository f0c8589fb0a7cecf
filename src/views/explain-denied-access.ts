import { router } from 'expo-router';
import type { PhotoAccess } from '../ports/photo-library';

/** Call after a pick, which gives nothing when access is denied. */
export function explainDeniedAccess(access: PhotoAccess): void {
  if (access === 'denied') router.navigate('/photo-access');
}
