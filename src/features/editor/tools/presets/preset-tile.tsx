import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '../../../../domain/plane';
import type { Preset } from '../../../../domain/preset';
import { applyPreset, takeOffPreset } from '../../../../domain/recipe/applying';
import { useApp } from '../../../../state/app-context';
import { Icon } from '../../../../ui/icon';
import { selectionProps } from '../../../../ui/selection';
import { Text } from '../../../../ui/text';
import { onPhoto, radius, space } from '../../../../ui/theme';
import { themedStyles } from '../../../../ui/theme-context';
import { Touchable } from '../../../../ui/touchable';
import { RecipeThumbnail } from '../../../../views/preset-thumbnail';
import { openPresetPreview } from '../../links';
import type { PanelProps } from '../../tool';

export const TILE_GAP = 6;

interface Props extends PanelProps {
  /** Null is the tile that takes the preset off. */
  readonly preset: Preset | null;
  readonly size: Size;
  readonly onTapAgain: () => void;
}

/** The photo as a tap on this tile would leave it. */
export const PresetTile = observer(function PresetTile({
  editor,
  preset,
  size,
  onTapAgain,
}: Props): ReactElement {
  const styles = useStyles();
  const { collection, editing } = useApp();
  const { settled, subject } = editor;
  const isChosen = settled.presetId === (preset?.id ?? null);
  const name = preset?.name ?? 'None';
  const tapped = preset ? applyPreset(settled, preset) : takeOffPreset(settled);

  const choose = (): void => {
    if (preset) editing.hints.offer('strength', 'compare');
    editor.change(() => tapped);
  };

  return (
    <Touchable
      aria-label={name}
      {...selectionProps(isChosen)}
      accessibilityHint={preset && isChosen ? 'Opens the strength slider' : undefined}
      onPress={preset && isChosen ? onTapAgain : choose}
      onLongPress={preset ? () => openPresetPreview(preset.id) : undefined}
      style={[styles.tile, { width: size.width }]}
    >
      <View>
        <RecipeThumbnail
          key={preset?.id}
          photo={subject.photo}
          recipe={isChosen ? settled : tapped}
          size={size}
        />
        {preset && isChosen && (
          <View aria-hidden style={styles.strength}>
            <Icon icon={SlidersHorizontal} size={13} tone="onAccent" />
            <Text variant="caption" tone="onAccent">
              {settled.presetStrength}
            </Text>
          </View>
        )}
        {isChosen && <View style={styles.ring} />}
      </View>
      <View style={styles.caption}>
        {preset && collection.isFavorite(preset.id) && (
          <Icon icon={Star} size={10} tone="muted" filled />
        )}
        <Text
          variant="caption"
          tone={isChosen ? 'accent' : 'text'}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {name}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: { gap: space.xs, margin: TILE_GAP / 2 },
  strength: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderBottomLeftRadius: radius.photo,
    borderBottomRightRadius: radius.photo,
    backgroundColor: onPhoto.shade,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.photo,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  name: { flexShrink: 1 },
}));
