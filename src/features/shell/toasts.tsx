import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { useApp } from '../../state/app-context';
import type { Notice } from '../../state/notices';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { COLUMN_WIDTH, palettes, radius, space } from '../../ui/theme';
import { SchemeContext } from '../../ui/theme-context';

const GLANCE_MS = 2500;
const READING_MS = 7000;
/** Below a screen's top bar, whose buttons stay in reach. */
const TOP_OFFSET = 60;

/** Dark in both themes, to stand out from what it covers. A tap sends it away. */
function Toast({ notice, onDone }: { notice: Notice; onDone: () => void }): ReactElement {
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
      <Pressable accessible={false} tabIndex={-1} onPress={onDone} style={styles.toast}>
        <SchemeContext value="dark">
          <Banner {...words}>
            {action && <Button compact kind="plain" label={action.label} onPress={act} />}
          </Banner>
        </SchemeContext>
      </Pressable>
    </View>
  );
}

/** A stack of notices would hide the photo, so only a failure or an offer outlasts the next one. */
export function Toasts(): ReactElement {
  const { notices } = useApp();
  useEffect(() => {
    let dismissPassing: (() => void) | null = null;
    return notices.listen((notice) => {
      dismissPassing?.();
      const duration = notice.action || notice.detail ? READING_MS : GLANCE_MS;
      const dismiss = (): void => void toast.dismiss(id);
      const id = toast.custom(<Toast notice={notice} onDone={dismiss} />, { duration });
      dismissPassing = notice.action || notice.isFailure ? null : dismiss;
      AccessibilityInfo.announceForAccessibility(notice.message);
    });
  }, [notices]);
  return <Toaster position="top-center" offset={TOP_OFFSET} visibleToasts={2} gap={space.sm} />;
}

const styles = StyleSheet.create({
  lane: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
  toast: { borderRadius: radius.group + 1, borderWidth: 1, borderColor: palettes.dark.track },
});
