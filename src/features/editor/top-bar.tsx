import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { paste } from '../../domain/recipe/applying';
import { useApp } from '../../state/app-context';
import type { Preview } from '../../state/editing/preview';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { goBack } from '../../views/go-back';
import { TOP_BAR_HEIGHT } from './layout';
import { openCopy, openExport } from './links';
import { MoreMenu } from './more-menu';
import type { PanelProps } from './tool';

/** Widths of the window, in points at the standard text size. */
const ROOM_FOR = { exportLabel: 360, fileName: 520 };

const ClipboardButtons = observer(function ClipboardButtons({ editor }: PanelProps): ReactElement {
  const { look } = useApp().collection.clipboard;
  return (
    <>
      <IconButton
        label="Copy adjustments"
        icon={Copy}
        onPress={() => openCopy(editor.subject.id)}
      />
      <IconButton
        label="Paste adjustments"
        icon={ClipboardPaste}
        disabled={!look}
        onPress={() => look && editor.change((recipe) => paste(recipe, look))}
      />
    </>
  );
});

export const TopBar = observer(function TopBar({
  preview,
}: {
  readonly preview: Preview;
}): ReactElement {
  const { editor } = preview;
  const { kind, id, name } = editor.subject;
  const { width, fontScale } = useWindowDimensions();
  const [showsMenu, setShowsMenu] = useState(false);
  const showsName = kind === 'preset' || width >= ROOM_FOR.fileName;
  const exportButton =
    width / fontScale >= ROOM_FOR.exportLabel ? (
      <Button compact kind="primary" label="Export" onPress={() => openExport(id)} />
    ) : (
      <IconButton label="Export" icon={Share} tone="accent" onPress={() => openExport(id)} />
    );
  return (
    <View style={styles.bar}>
      <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
      <Text
        role="heading"
        strong
        numberOfLines={1}
        style={[styles.name, !showsName && styles.spoken]}
      >
        {name}
      </Text>
      <IconButton
        label="Undo"
        icon={Undo2}
        disabled={!editor.canUndo}
        onPress={() => editor.undo()}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        disabled={!editor.canRedo}
        onPress={() => editor.redo()}
      />
      {kind === 'edit' && <ClipboardButtons editor={editor} />}
      <IconButton label="More" icon={Ellipsis} onPress={() => setShowsMenu(true)} />
      {kind === 'edit' ? (
        exportButton
      ) : (
        <Button compact kind="primary" label="Done" onPress={goBack} />
      )}
      {showsMenu && <MoreMenu preview={preview} onClose={() => setShowsMenu(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  name: { flex: 1 },
  // With no room for it, the name is still the screen's heading for a screen reader.
  spoken: { color: 'transparent', userSelect: 'none' },
});
