import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Preset } from '../../domain/preset';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PresetThumbnail } from '../../views/preset-thumbnail';

const THUMBNAIL = { width: 64, height: 64 };

interface Props extends PropsWithChildren {
  readonly preset: Preset;
  readonly detail: string;
  readonly onPress: (preset: Preset) => void;
}

/** Its children are the buttons at its end. */
export function PresetRow({ preset, detail, onPress, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={preset.name}
        accessibilityHint={detail}
        onPress={() => onPress(preset)}
        style={styles.main}
      >
        <PresetThumbnail preset={preset} size={THUMBNAIL} />
        <View style={styles.words}>
          <Text numberOfLines={2}>{preset.name}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
