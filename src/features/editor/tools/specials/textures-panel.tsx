import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { clamp } from '../../../../domain/numbers';
import type { Size } from '../../../../domain/plane';
import { textureKinds, textureParameters } from '../../../../domain/recipe/parameters';
import type { TextureKind, Values } from '../../../../domain/recipe/recipe';
import { withValues } from '../../../../domain/recipe/values';
import { selectionProps } from '../../../../ui/selection';
import { Text } from '../../../../ui/text';
import { radius, space, TOUCH_TARGET, typeScale } from '../../../../ui/theme';
import { themedStyles } from '../../../../ui/theme-context';
import { Touchable } from '../../../../ui/touchable';
import { useSize } from '../../../../ui/use-size';
import { RecipeThumbnail } from '../../../../views/preset-thumbnail';
import { PanelRow } from '../../panel-row';
import { RecipeSlider } from '../../recipe-slider';
import type { PanelProps } from '../../tool';

const THUMBNAIL = { width: 76, mostHeight: 104 };
/** Points that the Opacity slider's track and the gaps take. */
const ROOM_FOR_TRACK = 48;
/** Specks and fibers are too small to see in a thumbnail of the whole photo. */
const closeUps: Partial<Record<TextureKind, number>> = { dust: 4, filmDust: 4, paper: 4 };
const FIRST_OPACITY = 70;

const choices = [null, ...textureKinds];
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

/** As tall as leaves the tiles' names and the Opacity slider in sight. */
function thumbnailSizeIn(panel: Size, fontScale: number): Size {
  const spare = panel.height - ROOM_FOR_TRACK - 2 * typeScale.caption.lineHeight * fontScale;
  const { width, mostHeight } = THUMBNAIL;
  return { width, height: clamp(Math.floor(spare), TOUCH_TARGET, mostHeight) };
}

const TextureTile = observer(function TextureTile({
  editor,
  kind,
  size,
}: PanelProps & { readonly kind: TextureKind | null; readonly size: Size }): ReactElement {
  const styles = useStyles();
  const current = editor.settled.texture;
  const [label, selected] = [kind ? names[kind] : 'None', kind === current.kind];
  const recipe = withValues(editor.settled, {
    ...(kind && dimmed),
    ...texture(kind, textureParameters.opacity.max),
  });
  return (
    <Touchable
      aria-label={label}
      {...selectionProps(selected)}
      onPress={() => editor.set(texture(kind, current.opacity || FIRST_OPACITY))}
      style={styles.tile}
    >
      <View>
        <RecipeThumbnail
          photo={editor.subject.photo}
          recipe={recipe}
          size={size}
          zoom={kind ? closeUps[kind] : 1}
        />
        {selected && <View style={styles.ring} />}
      </View>
      <Text variant="caption" tone={selected ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
});

export const TexturesPanel = observer(function TexturesPanel({ editor }: PanelProps): ReactElement {
  const styles = useStyles();
  const [panel, onLayout] = useSize();
  const size = thumbnailSizeIn(panel, useWindowDimensions().fontScale);
  return (
    <ScrollView onLayout={onLayout}>
      {panel.height > 0 && (
        <PanelRow revealed={choices.indexOf(editor.settled.texture.kind)}>
          {choices.map((kind) => (
            <TextureTile key={kind} editor={editor} kind={kind} size={size} />
          ))}
        </PanelRow>
      )}
      <View style={styles.opacity}>
        {editor.settled.texture.kind && <RecipeSlider editor={editor} path="texture.opacity" />}
      </View>
    </ScrollView>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: { alignItems: 'center', gap: space.xs, marginVertical: space.xs },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.photo,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  opacity: { paddingHorizontal: space.lg },
}));
