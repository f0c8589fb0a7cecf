import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import Magnet from 'lucide-react-native/icons/magnet';
import { action } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { brushParameters } from '../../../../domain/masking/brush';
import { keysOf } from '../../../../domain/records';
import { Chip } from '../../../../ui/chip';
import { Slider } from '../../../../ui/slider';
import { space } from '../../../../ui/theme';
import { PanelRow } from '../../panel-row';
import type { PanelProps } from '../../tool';
import { DetectSubject } from './detect-subject';
import { RemoveBackground } from './remove-background';
import { selectionOf } from './selection';

export const SelectPanel = observer(function SelectPanel({ editor }: PanelProps): ReactElement {
  const { masks, brush } = selectionOf(editor);
  const hasMask = editor.settled.selective.maskId !== null;
  const setBrush = action((changes: Partial<typeof brush>) => Object.assign(brush, changes));
  return (
    <ScrollView>
      <DetectSubject editor={editor}>
        <Chip label="Invert" disabled={!hasMask} onPress={() => masks.invert()} />
        <Chip label="Clear" disabled={!hasMask} onPress={() => masks.clear()} />
      </DetectSubject>
      <View style={styles.inset}>
        <RemoveBackground editor={editor} />
      </View>
      <PanelRow>
        <Chip
          label="Brush in"
          icon={Brush}
          selected={!brush.erases}
          onPress={() => setBrush({ erases: false })}
        />
        <Chip
          label="Brush out"
          icon={Eraser}
          selected={brush.erases}
          onPress={() => setBrush({ erases: true })}
        />
        <Chip
          label="Snap to edges"
          icon={Magnet}
          selected={brush.snaps}
          onPress={() => setBrush({ snaps: !brush.snaps })}
        />
      </PanelRow>
      <View style={[styles.inset, styles.sliders]}>
        {keysOf(brushParameters).map((name) => (
          <View key={name} style={styles.half}>
            <Slider
              range={brushParameters[name]}
              value={brush[name]}
              onChange={(value) => setBrush({ [name]: value })}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  sliders: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1 },
});
