import { countOf } from '../../domain/count-of';
import type { Notice } from '../notices';
import type { RestoreResult } from './restore-backup';

export function restoreNotice({ restoredCount, unreadableCount, damage }: RestoreResult): Notice {
  const restored = `Restored ${countOf(restoredCount, 'preset')}`;
  if (damage) {
    const detail = restoredCount > 0 ? `${damage.detail} ${restored} from it.` : damage.detail;
    return { message: damage.message, detail, isFailure: true };
  }
  const message = restoredCount > 0 ? restored : 'Nothing new to restore';
  if (unreadableCount === 0) return { message };
  const unread = countOf(unreadableCount, 'preset');
  return { message, detail: `The backup also holds ${unread} that this version cannot read.` };
}
