import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ModalProps,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { COLUMN_WIDTH, radius, space } from './theme';
import { themedStyles } from './theme-context';

const RISE = { points: 48, duration: 180 };

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly onClose: () => void;
  /** Stays in reach while the rest scrolls: the place for the main button. */
  readonly footer?: ReactNode;
}

/** Fills a transparent route: a scrim, and a panel that rises from the bottom. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE.points);
  useEffect(() => {
    drop.set(withTiming(0, { duration: RISE.duration }));
  }, [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.room, { paddingTop: insets.top + space.xl }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, space.lg) }, rising]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton label="Close" icon={X} tone="muted" onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A sheet that needs no route of its own: it shows for as long as it is rendered. */
export function ModalSheet({
  visible,
  onDismiss,
  ...props
}: Props & Pick<ModalProps, 'visible' | 'onDismiss'>): ReactElement {
  return (
    <Modal
      visible={visible ?? true}
      onDismiss={onDismiss}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <Sheet {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim, cursor: 'auto' },
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
}));
