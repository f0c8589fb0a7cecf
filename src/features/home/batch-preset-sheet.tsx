import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { countOf } from '../../domain/count-of';
import { croppedSize } from '../../domain/crop/geometry';
import { NEUTRAL_SAMPLE } from '../../domain/example-names';
import { presetAction, type BatchAction } from '../../domain/library/batch-actions';
import { clamp } from '../../domain/numbers';
import { scaleSize, type Size } from '../../domain/plane';
import type { Preset } from '../../domain/preset';
import { applyPreset, setStrength } from '../../domain/recipe/applying';
import { strengthParameter } from '../../domain/recipe/parameters';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { placePicture } from '../../domain/zoom';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { ModalSheet } from '../../ui/sheet';
import { Slider } from '../../ui/slider';
import { useSize } from '../../ui/use-size';
import { RecipeThumbnail } from '../../views/preset-thumbnail';
import { PresetChooser, type Sample } from './preset-chooser';

/** Points: the height of the rest of the sheet, and the bounds of the picture above it. */
const HEIGHTS = { controls: 460, leastPicture: 96, mostPicture: 280 };

/** The edit that stands for the selection, or the neutral sample if that edit cannot be opened. */
function useSample(id: string): Sample | null {
  const { library } = useApp();
  const [sample, setSample] = useState<Sample | null>(null);
  useEffect(() => {
    library
      .open(id)
      .then(setSample, () => setSample({ photo: NEUTRAL_SAMPLE, recipe: neutralRecipe }));
  }, [library, id]);
  return sample;
}

/** An edit shows whole. The neutral sample just fills the box. */
const sizeIn = (box: Size, { photo, recipe }: Sample): Size =>
  typeof photo === 'string'
    ? box
    : scaleSize(placePicture(croppedSize(recipe.crop, photo.size), box), 1);

interface Props {
  readonly ids: readonly string[];
  readonly onApply: (action: BatchAction) => unknown;
  readonly onClose: () => void;
}

export function BatchPresetSheet({ ids, onApply, onClose }: Props): ReactElement | null {
  const sample = useSample(ids[0]);
  const [preset, setPreset] = useState<Preset | null>(null);
  const [strength, setStrengthValue] = useState<number>(strengthParameter.neutral);
  const [box, onLayout] = useSize();
  const spare = useWindowDimensions().height - HEIGHTS.controls;
  if (!sample) return null;

  const recipe = preset ? setStrength(applyPreset(sample.recipe, preset), strength) : sample.recipe;
  const apply = (): void => {
    onClose();
    if (preset) onApply(presetAction(preset, strength));
  };
  const button = (
    <Button
      kind="primary"
      label={`Apply to ${countOf(ids.length, 'photo')}`}
      disabled={!preset}
      onPress={apply}
    />
  );
  return (
    <ModalSheet title="Apply preset" onClose={onClose} footer={button}>
      <View
        onLayout={onLayout}
        style={[styles.easel, { height: clamp(spare, HEIGHTS.leastPicture, HEIGHTS.mostPicture) }]}
      >
        {box.width > 0 && (
          <RecipeThumbnail photo={sample.photo} recipe={recipe} size={sizeIn(box, sample)} />
        )}
      </View>
      <PresetChooser sample={sample} chosen={preset} onChoose={setPreset} />
      <Slider range={strengthParameter} value={strength} onChange={setStrengthValue} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ easel: { alignItems: 'center', justifyContent: 'center' } });
