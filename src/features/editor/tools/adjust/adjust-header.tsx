import Pipette from 'lucide-react-native/icons/pipette';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { meterLight } from '../../../../state/editing/metering';
import { Chip } from '../../../../ui/chip';
import { PanelRow } from '../../panel-row';
import type { PanelProps } from '../../tool';
import { eyedropperOf, histogramSetting } from './switches';

export const AdjustHeader = observer(function AdjustHeader({ editor }: PanelProps): ReactElement {
  const { settings, notices } = editor.core;
  const eyedropper = eyedropperOf(editor);
  const showsHistogram = settings.get(histogramSetting);
  const switchHistogram = (): Promise<void> =>
    settings
      .set(histogramSetting, !showsHistogram)
      .catch((error: unknown) => notices.fail(error, 'Couldn’t switch the histogram'));
  return (
    <PanelRow>
      <Chip label="Auto" icon={WandSparkles} onPress={() => editor.setMetered(meterLight)} />
      <Chip
        label="White balance"
        icon={Pipette}
        selected={eyedropper.get()}
        onPress={() => runInAction(() => eyedropper.set(!eyedropper.get()))}
      />
      <Chip label="Histogram" selected={showsHistogram} onPress={switchHistogram} />
    </PanelRow>
  );
});
