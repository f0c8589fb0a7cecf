import type { PropsWithChildren, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { applyPreset } from '../../domain/recipe/applying';
import { neutralRecipe } from '../../domain/recipe/recipe';
import type { LearnedLook } from '../../state/learning/look-learning';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { useSize } from '../../ui/use-size';
import { RecipeThumbnail } from '../../views/preset-thumbnail';
import { PICTURE_SHAPE } from './photo-slot';

const OTHER_PHOTOS = ['mountains', 'fig', 'dogs'] as const;

/** In ΔE2000: what an eye can just see side by side, and what it sees at a glance. */
const JUST_VISIBLE = 1;
const PLAINLY_VISIBLE = 3;

function verdictOn(deltaE: number): { title: string; detail: string } {
  if (deltaE <= JUST_VISIBLE)
    return { title: 'Near-perfect match', detail: 'The eye cannot tell it from your edit.' };
  return {
    title: deltaE <= PLAINLY_VISIBLE ? 'Close match' : 'Rough match',
    detail: 'Only colors are learned, not masks, vignette, clarity or grain.',
  };
}

/** The new look on the original, how close it came, and how it carries to other photos. */
export function LearnedView({
  look,
  children,
}: PropsWithChildren<{ readonly look: LearnedLook }>): ReactElement {
  const [row, onLayout] = useSize();
  const edge = (row.width + space.sm) / OTHER_PHOTOS.length - space.sm;
  const recipe = applyPreset(neutralRecipe, { id: 'learned', recipe: look.draft.recipe });
  const { title, detail } = verdictOn(look.deltaE);
  return (
    <>
      <View style={styles.part}>
        <Text role="heading" variant="label" tone="muted">
          With the new preset
        </Text>
        <Image
          accessible
          aria-label="The original with the new preset"
          source={{ uri: look.uri }}
          style={styles.picture}
        />
        <View role="status" aria-live="polite">
          <Text strong>{`${title} · ΔE ${look.deltaE.toFixed(1)}`}</Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
      </View>
      {children}
      <View style={styles.part}>
        <Text role="heading" variant="label" tone="muted">
          On other photos
        </Text>
        <View onLayout={onLayout} style={styles.others}>
          {edge > 0 &&
            OTHER_PHOTOS.map((photo) => (
              <RecipeThumbnail
                key={photo}
                photo={photo}
                recipe={recipe}
                size={{ width: edge, height: edge / PICTURE_SHAPE }}
              />
            ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.sm },
  picture: { width: '100%', aspectRatio: PICTURE_SHAPE, borderRadius: radius.photo },
  others: { flexDirection: 'row', gap: space.sm },
});
