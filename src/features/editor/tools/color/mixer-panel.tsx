import { action, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bandParameters, hueBands } from '../../../../domain/recipe/parameters';
import { keysOf } from '../../../../domain/records';
import { Dot } from '../../../../ui/dot';
import { selectionProps } from '../../../../ui/selection';
import { radius } from '../../../../ui/theme';
import { themedStyles } from '../../../../ui/theme-context';
import { Touchable } from '../../../../ui/touchable';
import { RecipeSlider } from '../../recipe-slider';
import { SliderList } from '../../slider-list';
import { perEditor, type PanelProps } from '../../tool';

/** How far to each side of a band its hue track reaches, in degrees. */
const HUE_SPREAD = 35;

const hsl = (hue: number, saturation: number = 80, lightness: number = 54): string =>
  `hsl(${(hue + 360) % 360}, ${saturation}%, ${lightness}%)`;

const tracks = hueBands.map(({ hue }) => ({
  hue: [hsl(hue - HUE_SPREAD), hsl(hue), hsl(hue + HUE_SPREAD)],
  sat: [hsl(hue, 0), hsl(hue, 100)],
  lum: [hsl(hue, 70, 22), hsl(hue), hsl(hue, 80, 84)],
}));

const chosenBandOf = perEditor(() => observable.box(0));

export const MixerPanel = observer(function MixerPanel({ editor }: PanelProps): ReactElement {
  const styles = useStyles();
  const chosen = chosenBandOf(editor);
  const band = chosen.get();
  return (
    <>
      <View style={styles.swatches}>
        {hueBands.map(({ name, hue }, index) => (
          <Touchable
            key={name}
            aria-label={name}
            {...selectionProps(index === band)}
            onPress={action(() => chosen.set(index))}
            style={styles.target}
          >
            <View style={[styles.ring, index === band && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: hsl(hue) }]} />
            </View>
            {Object.values(editor.settled.mixer[index]).some(Boolean) && <Dot style={styles.dot} />}
          </Touchable>
        ))}
      </View>
      <SliderList>
        {keysOf(bandParameters).map((name) => (
          <RecipeSlider
            key={name}
            editor={editor}
            path={`mixer.${band}.${name}`}
            track={tracks[band][name]}
          />
        ))}
      </SliderList>
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  swatches: { flexDirection: 'row' },
  // On the narrowest phone each is 40 pt wide: at 44 the last band would be out of sight.
  target: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: { padding: 3, borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
  swatch: { width: 22, height: 22, borderRadius: radius.pill },
  dot: { position: 'absolute', bottom: -1 },
}));
