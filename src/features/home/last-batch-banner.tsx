import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';

/** Stays until it is used or dismissed, so that a batch can be judged at leisure. */
export const LastBatchBanner = observer(function LastBatchBanner(): ReactElement | null {
  const styles = useStyles();
  const { library, notices } = useApp();
  const { batches } = library;
  if (batches.last === null) return null;
  const fail = (error: unknown): void => notices.fail(error, 'That did not work');
  return (
    <View style={styles.banner}>
      <Text
        role="status"
        aria-live="polite"
        variant="caption"
        numberOfLines={2}
        style={styles.words}
      >
        {batches.last}
      </Text>
      <Button
        compact
        kind="plain"
        label="Undo"
        disabled={batches.isWorking}
        onPress={() => batches.undo().catch(fail)}
      />
      <IconButton
        label="Dismiss"
        icon={X}
        tone="muted"
        onPress={() => batches.dismiss().catch(fail)}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.group,
    backgroundColor: colors.raised,
  },
  words: { flex: 1, paddingVertical: space.xs },
}));
