import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../domain/count-of';
import { exportFormats, qualityParameter } from '../../domain/export-options';
import { frameKinds, type FrameKind } from '../../domain/frame';
import { keysOf } from '../../domain/records';
import type { ExportForm } from '../../state/export/export-form';
import { Segmented } from '../../ui/segmented';
import { Slider } from '../../ui/slider';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useTextGrowth } from '../../ui/use-text-growth';

/** Points. With less beside their label, the options go under it. */
const ROOM_FOR_OPTIONS = 220;

const frameLabels: Readonly<Record<FrameKind, string>> = {
  none: 'None',
  vintage: 'Vintage',
  tornPaper: 'Torn paper',
};

const frames = frameKinds.map((value) => ({ value, label: frameLabels[value] }));
const fullSize = { value: null, label: 'Full' };

function Choice<Value>(props: ComponentProps<typeof Segmented<Value>>): ReactElement {
  const flexBasis = ROOM_FOR_OPTIONS * useTextGrowth();
  return (
    <View style={styles.choice}>
      <Text aria-hidden variant="caption" style={styles.label}>
        {props.label}
      </Text>
      <View style={[styles.options, { flexBasis }]}>
        <Segmented {...props} />
      </View>
    </View>
  );
}

function formatNote({
  chosen,
  isPngForced,
  hasTransparentSource,
  cutOutCount,
}: ExportForm): string {
  if (isPngForced) return 'A removed background is saved as a transparent PNG.';
  if (chosen.format === 'png') return 'Every pixel is kept exactly, in a much larger file.';
  if (hasTransparentSource) return 'In a JPEG, transparent areas turn white.';
  if (cutOutCount === 0) return '';
  return `${countOf(cutOutCount, 'photo')} with a removed background will be saved as PNG.`;
}

interface Props {
  readonly form: ExportForm;
}

const FormatDetails = observer(function FormatDetails({ form }: Props): ReactElement {
  const note = formatNote(form);
  return (
    <View style={styles.details}>
      {form.chosen.format === 'jpeg' && (
        <Slider
          range={qualityParameter}
          value={form.chosen.quality}
          onChange={(quality) => form.choose({ quality })}
          onEnd={() => form.rememberQuality()}
        />
      )}
      {note !== '' && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
});

export const ExportChoices = observer(function ExportChoices({ form }: Props): ReactElement {
  const { chosen, isPngForced, smallerEdges } = form;
  const formats = keysOf(exportFormats).map((value) => ({
    value,
    label: exportFormats[value].label,
    disabled: isPngForced && value !== 'png',
  }));
  return (
    <View style={styles.choices}>
      <Choice
        label="Frame"
        options={frames}
        value={chosen.frame}
        onChange={(frame) => form.choose({ frame })}
      />
      {smallerEdges.length > 0 && (
        <Choice
          label="Size"
          options={[fullSize, ...smallerEdges.map((value) => ({ value, label: `${value}` }))]}
          value={chosen.edge}
          onChange={(edge) => form.choose({ edge })}
        />
      )}
      <Choice
        label="Format"
        options={formats}
        value={chosen.format}
        onChange={(format) => form.choose({ format })}
      />
      <FormatDetails form={form} />
      <SwitchRow
        label="Include location"
        detail="Date, camera and lens are always kept."
        value={chosen.includeLocation}
        onChange={(includeLocation) => form.choose({ includeLocation })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  choice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  // As tall as the slider, so that the rows above stay put when the format changes.
  details: { minHeight: 48, justifyContent: 'center' },
  label: { minWidth: 48 },
  options: { flexGrow: 1, flexShrink: 1 },
});
