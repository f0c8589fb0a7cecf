import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { COLUMN_WIDTH, space } from './theme';
import { themedStyles } from './theme-context';

/** From this text size up, a display title would leave no room for the buttons beside it. */
const LARGE_TEXT = 1.25;

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly onBack?: () => void;
  /** Buttons at the right of the title. */
  readonly actions?: ReactNode;
  /** `scroll` pads and scrolls a column; `column` and `full` leave that to a list inside. */
  readonly layout?: 'scroll' | 'column' | 'full';
  readonly footer?: ReactNode;
}

export function Screen({
  title,
  onBack,
  actions,
  layout = 'scroll',
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_TEXT;
  const column = layout !== 'full' && styles.column;
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, column]}>
          {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
          <Text
            role="heading"
            variant={onBack || isTextLarge ? 'title' : 'display'}
            numberOfLines={1}
            style={[styles.fill, !onBack && styles.leadingTitle]}
          >
            {title}
          </Text>
          {actions}
        </View>
        {layout === 'scroll' ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  leadingTitle: { paddingLeft: space.md },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
