import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Crop from 'lucide-react-native/icons/crop';
import Share from 'lucide-react-native/icons/share';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { pasteAction } from '../../domain/library/batch-actions';
import { useApp } from '../../state/app-context';
import type { Selection } from '../../state/library/selection';
import { Icon } from '../../ui/icon';
import { Progress } from '../../ui/progress';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { BatchCropMenu } from './batch-crop-menu';
import { BatchPresetSheet } from './batch-preset-sheet';
import { useEditActions } from './use-edit-actions';

/** The window's width, in points at the standard text size. With less, the bar has two rows. */
const ROOM_FOR_ONE_ROW = 300;

interface BarButtonProps {
  readonly label: string;
  /** The accessible name, where the label is a shorter form of it. */
  readonly name?: string;
  readonly icon: LucideIcon;
  readonly onPress: () => unknown;
  readonly disabled?: boolean;
}

function BarButton({ label, name = label, icon, onPress, disabled }: BarButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={name}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, width / fontScale < ROOM_FOR_ONE_ROW && styles.third]}
    >
      <Icon icon={icon} />
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

interface Props {
  readonly selection: Selection;
}

export const BatchBar = observer(function BatchBar({ selection }: Props): ReactElement {
  const { collection, library, notices } = useApp();
  const [sheet, setSheet] = useState<'preset' | 'crop' | null>(null);
  const { ids } = selection;
  const act = useEditActions(ids, selection);
  const closeSheet = (): void => setSheet(null);

  const paste = async (): Promise<void> => {
    const { look } = collection.clipboard;
    if (look) return act.apply(pasteAction(look));
    notices.show({
      message: 'Nothing to paste',
      detail: 'Hold an edit and choose Copy adjustments.',
    });
  };

  const buttons: BarButtonProps[] = [
    { label: 'Preset', name: 'Apply preset', icon: Blend, onPress: () => setSheet('preset') },
    { label: 'Paste', name: 'Paste adjustments', icon: ClipboardPaste, onPress: paste },
    { label: 'Crop', icon: Crop, onPress: () => setSheet('crop') },
    ids.length === 1
      ? { label: 'Duplicate', icon: CopyPlus, onPress: act.duplicate }
      : { label: 'Match', icon: SunMedium, onPress: act.match },
    { label: 'Export', icon: Share, onPress: act.export },
    { label: 'Delete', icon: Trash, onPress: act.delete },
  ];
  const { isWorking, progress } = library.batches;
  if (progress) {
    return (
      <Progress
        label="Changing the photos"
        fraction={progress.fraction}
        onCancel={progress.cancel}
      />
    );
  }
  const disabled = ids.length === 0 || isWorking;
  return (
    <View style={styles.bar}>
      {buttons.map((button) => (
        <BarButton key={button.label} {...button} disabled={disabled} />
      ))}
      {sheet === 'preset' && (
        <BatchPresetSheet ids={ids} onApply={act.apply} onClose={closeSheet} />
      )}
      {sheet === 'crop' && <BatchCropMenu onApply={act.apply} onClose={closeSheet} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { minHeight: 50, flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  third: { flexBasis: '30%' },
});
