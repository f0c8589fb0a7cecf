import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { NEUTRAL_SAMPLE } from '../domain/example-names';
import { scaleSize, type Size } from '../domain/plane';
import type { Preset } from '../domain/preset';
import { applyPreset } from '../domain/recipe/applying';
import { neutralRecipe, type Recipe } from '../domain/recipe/recipe';
import { useApp } from '../state/app-context';
import type { Photo } from '../state/editing/photo';
import { keyOfOrder } from '../state/editing/thumbnail-queue';
import { Icon } from '../ui/icon';
import { radius } from '../ui/theme';
import { themedStyles } from '../ui/theme-context';

/** Pixels to a point. A third would more than double the work, and hardly shows in a photo. */
const MOST_DENSITY = 2;

interface RecipeThumbnailProps {
  readonly photo: Photo;
  readonly recipe: Recipe;
  /** In points. */
  readonly size: Size;
  /** For what is too fine to see in the whole picture, such as dust. */
  readonly zoom?: number;
  /** Shows until the first picture is ready. */
  readonly placeholder?: ReactElement;
}

/** A photo under a recipe. The last picture stays up until the next is ready. */
export function RecipeThumbnail({
  photo,
  recipe,
  size,
  zoom = 1,
  placeholder,
}: RecipeThumbnailProps): ReactElement {
  const styles = useStyles();
  const { thumbnails } = useApp().editing;
  const [uri, setUri] = useState<string | null>();
  const density = Math.min(PixelRatio.get(), MOST_DENSITY);
  const order = { photo, recipe, zoom, size: scaleSize(size, density) };
  const key = keyOfOrder(order);
  const request = useEffectEvent(() => thumbnails.request(order, setUri));
  useEffect(() => request(), [key]);
  return (
    <View aria-hidden style={[styles.frame, size]}>
      {uri === undefined && placeholder}
      {uri === null && <Icon icon={ImageOff} tone="muted" />}
      {uri ? <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

interface PresetThumbnailProps extends Pick<RecipeThumbnailProps, 'size'> {
  readonly preset: Pick<Preset, 'id' | 'recipe'>;
}

/** A preset on the neutral sample. */
export function PresetThumbnail({ preset, size }: PresetThumbnailProps): ReactElement {
  const recipe = applyPreset(neutralRecipe, preset);
  // The key keeps a recycled list cell from showing the preset that it held before.
  return <RecipeThumbnail key={preset.id} photo={NEUTRAL_SAMPLE} recipe={recipe} size={size} />;
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: colors.raised,
  },
}));
