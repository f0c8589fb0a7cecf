import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useApp } from '../../state/app-context';
import type { BackupStore } from '../../state/backup/backup-store';
import { CLOUD_NOT_AVAILABLE } from '../../state/backup/cloud-file';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';

function statusOf({ isAvailable, isBackingUp, lastBackupAt }: BackupStore): string {
  if (isAvailable === false) return CLOUD_NOT_AVAILABLE;
  if (isBackingUp) return 'Backing up…';
  if (lastBackupAt === null) return 'No backup yet';
  const time = new Date(lastBackupAt).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return `Last backup ${time}`;
}

export const BackupSection = observer(function BackupSection(): ReactElement {
  const { backup } = useApp();
  useEffect(() => void backup.inspect(), [backup]);
  const footnote =
    backup.isAvailable === false
      ? 'Cloud backup needs iCloud. To keep a copy without it, use “Export all presets”.'
      : 'My Presets is copied to your own iCloud after each change. Photos are not.';
  return (
    <Section title="Backup" footnote={footnote}>
      <SwitchRow
        label="Cloud backup"
        detail={statusOf(backup)}
        value={backup.isOn}
        disabled={!backup.isAvailable}
        onChange={(isOn) => backup.setOn(isOn)}
      />
      {backup.isPending && (
        <ListRow
          icon={backup.failure ? CircleAlert : CloudUpload}
          tone={backup.failure ? 'accent' : 'text'}
          label="Backup pending"
          detail={backup.failure?.detail}
        />
      )}
      {backup.isPending && backup.failure?.isUnreadable && (
        <ListRow
          icon={CloudUpload}
          label="Start a new backup"
          detail="The unreadable file is kept beside it"
          onPress={() => backup.startNew()}
        />
      )}
      <ListRow
        icon={CloudDownload}
        label="Restore"
        detail="Brings presets back and deletes none"
        disabled={!backup.isAvailable || backup.isRestoring}
        onPress={() => backup.restore()}
      />
    </Section>
  );
});
