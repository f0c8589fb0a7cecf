import ChartArea from 'lucide-react-native/icons/chart-area';
import Pipette from 'lucide-react-native/icons/pipette';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { meterLight } from '../../../../state/editing/metering';
import { Chip, ChipRow } from '../../../../ui/chip';
import { IconButton } from '../../../../ui/icon-button';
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
    <ChipRow>
      <Chip label="Auto" icon={WandSparkles} onPress={() => editor.setMetered(meterLight)} />
      <IconButton
        label="White balance"
        icon={Pipette}
        selected={eyedropper.get()}
        onPress={() => runInAction(() => eyedropper.set(!eyedropper.get()))}
      />
      <IconButton
        label="Histogram"
        icon={ChartArea}
        selected={showsHistogram}
        onPress={switchHistogram}
      />
    </ChipRow>
  );
});
