import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { textureKinds, textureParameters } from '../../../../domain/recipe/parameters';
import type { TextureKind, Values } from '../../../../domain/recipe/recipe';
import { withValues } from '../../../../domain/recipe/values';
import { ChipRow } from '../../../../ui/chip';
import { selectionProps } from '../../../../ui/selection';
import { Text } from '../../../../ui/text';
import { radius, space } from '../../../../ui/theme';
import { themedStyles } from '../../../../ui/theme-context';
import { Touchable } from '../../../../ui/touchable';
import { RecipeThumbnail } from '../../../../views/preset-thumbnail';
import { RecipeSlider } from '../../recipe-slider';
import type { PanelProps } from '../../tool';

const THUMBNAIL = { width: 72, height: 96 };
/** Specks and fibers are too small to see in a thumbnail of the whole photo. */
const closeUps: Partial<Record<TextureKind, number>> = { dust: 4, filmDust: 4, paper: 4 };
const FIRST_OPACITY = 70;

const names: Record<TextureKind, string> = {
  dust: 'Dust',
  filmDust: 'Film Dust',
  paper: 'Paper',
  plastic: 'Plastic',
  filmBurn: 'Film Burn',
};

/** Under a texture the photo is dimmed, or a bright and busy one would hide it. */
const dimmed: Values = {
  'curves.luma': [
    { x: 0, y: 0.12 },
    { x: 1, y: 0.5 },
  ],
};

const texture = (kind: TextureKind | null, opacity: number): Values => ({
  'texture.kind': kind,
  'texture.opacity': kind ? opacity : 0,
});

export const TexturesPanel = observer(function TexturesPanel({ editor }: PanelProps): ReactElement {
  const styles = useStyles();
  const current = editor.settled.texture;
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <ChipRow>
        {[null, ...textureKinds].map((kind) => {
          const [label, selected] = [kind ? names[kind] : 'None', kind === current.kind];
          const recipe = withValues(editor.settled, {
            ...(kind && dimmed),
            ...texture(kind, textureParameters.opacity.max),
          });
          return (
            <Touchable
              key={label}
              aria-label={label}
              {...selectionProps(selected)}
              onPress={() => editor.set(texture(kind, current.opacity || FIRST_OPACITY))}
              style={styles.tile}
            >
              <View>
                <RecipeThumbnail
                  photo={editor.subject.photo}
                  recipe={recipe}
                  size={THUMBNAIL}
                  zoom={kind ? closeUps[kind] : 1}
                />
                {selected && <View style={styles.ring} />}
              </View>
              <Text variant="caption" centered tone={selected ? 'accent' : 'text'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ChipRow>
      <View style={styles.opacity}>
        {current.kind && <RecipeSlider editor={editor} path="texture.opacity" />}
      </View>
    </ScrollView>
  );
});

const useStyles = themedStyles((colors) => ({
  panel: { gap: space.sm, paddingTop: space.sm },
  tile: { gap: space.xs },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.photo,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  opacity: { paddingHorizontal: space.lg },
}));
