import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Preset } from '../../domain/preset';
import { applyPreset } from '../../domain/recipe/applying';
import type { Recipe } from '../../domain/recipe/recipe';
import { useApp } from '../../state/app-context';
import type { Photo } from '../../state/editing/photo';
import { Chip, ChipRow } from '../../ui/chip';
import { selectionProps } from '../../ui/selection';
import { Text } from '../../ui/text';
import { radius, space, typeScale } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';
import { useTextGrowth } from '../../ui/use-text-growth';
import { RecipeThumbnail } from '../../views/preset-thumbnail';

const PICTURE = { width: 76, height: 76 };

export interface Sample {
  readonly photo: Photo;
  readonly recipe: Recipe;
}

interface Props {
  readonly sample: Sample;
  readonly chosen: Preset | null;
  readonly onChoose: (preset: Preset) => void;
}

export const PresetChooser = observer(function PresetChooser({
  sample,
  chosen,
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  const { shelves } = useApp().editing;
  const { open } = shelves;
  const picture = { ...PICTURE, width: Math.round(PICTURE.width * useTextGrowth()) };
  const nameHeight = typeScale.caption.lineHeight * useWindowDimensions().fontScale;

  const renderTile = ({ item: preset }: { item: Preset }): ReactElement => {
    const isChosen = preset.id === chosen?.id;
    return (
      <Touchable
        aria-label={preset.name}
        {...selectionProps(isChosen)}
        onPress={() => onChoose(preset)}
        style={[styles.tile, { width: picture.width }]}
      >
        <RecipeThumbnail
          key={preset.id}
          photo={sample.photo}
          recipe={applyPreset(sample.recipe, preset)}
          size={picture}
        />
        {isChosen && <View style={[styles.ring, picture]} />}
        <Text variant="caption" tone={isChosen ? 'accent' : 'text'} centered numberOfLines={1}>
          {preset.name}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.edgeToEdge}>
      <ChipRow revealed={shelves.all.findIndex(({ key }) => key === open.key)}>
        {shelves.all.map((shelf) => (
          <Chip
            key={shelf.key}
            label={shelf.name}
            selected={shelf.key === open.key}
            onPress={() => shelves.choose(shelf)}
          />
        ))}
      </ChipRow>
      <View style={[styles.shelf, { height: PICTURE.height + space.xs + nameHeight }]}>
        {open.presets.length > 0 ? (
          <FlashList
            key={open.key}
            horizontal
            data={open.presets}
            keyExtractor={({ id }) => id}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.ends}
            renderItem={renderTile}
          />
        ) : (
          <Text variant="caption" tone="muted" centered style={styles.ends}>
            Save or star a preset in the Editor to see it here.
          </Text>
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  edgeToEdge: { gap: space.xs, marginHorizontal: -space.lg },
  shelf: { justifyContent: 'center' },
  ends: { paddingHorizontal: space.lg - space.xs },
  tile: { gap: space.xs, marginHorizontal: space.xs },
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radius.photo,
    borderColor: colors.accent,
  },
}));
