import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ShownPhoto, Side } from '../../state/learning/look-learning';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';

export const PICTURE_SHAPE = 4 / 3;

const words = {
  before: { title: 'Before', action: 'Pick the original' },
  after: { title: 'After', action: 'Pick your edit' },
};

interface Props {
  readonly side: Side;
  readonly photo: ShownPhoto | undefined;
  readonly disabled: boolean;
  readonly onPress: (side: Side) => unknown;
}

export function PhotoSlot({ side, photo, disabled, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { title, action } = words[side];
  return (
    <View style={styles.slot}>
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <Touchable
        aria-label={action}
        accessibilityHint={photo?.name}
        disabled={disabled}
        onPress={() => onPress(side)}
        style={styles.frame}
      >
        {photo ? (
          <Image aria-hidden source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <>
            <Icon icon={ImagePlus} />
            <Text variant="caption" strong centered>
              {action}
            </Text>
          </>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { flex: 1, gap: space.sm },
  frame: {
    aspectRatio: PICTURE_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: colors.raised,
  },
}));
