import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { useApp } from '../../state/app-context';
import type { Notice } from '../../state/notices';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { COLUMN_WIDTH, radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';

const GLANCE_MS = 2500;
const READING_MS = 7000;
/** Below a screen's top bar, whose buttons stay in reach. */
const TOP_OFFSET = 60;

function Toast({ notice, onDone }: { notice: Notice; onDone: () => void }): ReactElement {
  const styles = useStyles();
  const { notices } = useApp();
  const { action, ...words } = notice;
  const act = async (): Promise<void> => {
    onDone();
    try {
      await action?.run();
    } catch (error) {
      notices.fail(error, 'That did not work');
    }
  };
  return (
    <View style={styles.lane}>
      <View style={styles.toast}>
        <Banner {...words}>
          {action && <Button compact kind="plain" label={action.label} onPress={act} />}
        </Banner>
      </View>
    </View>
  );
}

/** Shows the app's notices. */
export function Toasts(): ReactElement {
  const { notices } = useApp();
  useEffect(
    () =>
      notices.listen((notice) => {
        const duration = notice.action || notice.detail ? READING_MS : GLANCE_MS;
        const id = toast.custom(<Toast notice={notice} onDone={() => toast.dismiss(id)} />, {
          duration,
        });
        AccessibilityInfo.announceForAccessibility(notice.message);
      }),
    [notices],
  );
  return <Toaster position="top-center" offset={TOP_OFFSET} visibleToasts={2} gap={space.sm} />;
}

const useStyles = themedStyles((colors) => ({
  lane: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
  toast: { borderRadius: radius.group + 1, borderWidth: 1, borderColor: colors.track },
}));
