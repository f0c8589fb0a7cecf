import { groupsOf, withValues } from '../../domain/recipe/values';
import { lutFromGrid } from '../cube/cube-format';
import type { ImportedPreset, ImportReport } from '../imported-preset';
import type { Origin } from '../preset-format';
import { nothingToImport } from '../refusals';
import { bakedGrid } from './mapping/baked-grid';
import { curveValues } from './mapping/curve-values';
import { sliderValues } from './mapping/slider-values';
import { reportOn } from './report';
import { textAt, type Settings } from './settings';
import { settingsInForce } from './settings-in-force';

function checkUsable(
  { carried, approximated, leftOut }: ImportReport,
  namesSliders: boolean,
): void {
  if (carried.length + approximated.length > 0) return;
  if (leftOut.length > 0) {
    const settings = leftOut.map((line) => line.setting).join(', ');
    throw nothingToImport(`None of its settings can be carried over: ${settings}`);
  }
  // A preset that names sliders and leaves them all at zero is a reset, which packs often include.
  if (!namesSliders) throw nothingToImport('It holds no Lightroom settings');
}

export function presetFromSettings(written: Settings, origin: Origin): ImportedPreset {
  const settings = settingsInForce(written);
  const name = textAt(settings, 'Name') || origin.name;
  const recipe = withValues({}, { ...sliderValues(settings), ...curveValues(settings) });
  const report = reportOn(settings);
  checkUsable(report, groupsOf(recipe).length > 0);
  const grid = bakedGrid(settings);
  return {
    name,
    recipe,
    lut: grid && lutFromGrid('Calibration and dehaze', grid),
    favorite: false,
    pack: origin.pack,
    report,
  };
}
