import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../../state/app-context';
import { Preview } from '../../state/editing/preview';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Filmstrip } from './filmstrip';
import { FILMSTRIP_HEIGHT, layOutPanel } from './layout';
import { PhotoStage } from './stage/photo-stage';
import { perEditor, type PanelProps } from './tool';
import { ToolPanel } from './tool-panel';
import { ToolTabs } from './tool-tabs';
import { toolsFor } from './tools/tools';
import { TopBar } from './top-bar';

const previewOf = perEditor((editor) => new Preview(editor, PixelRatio.get()));

/** An open editor: the top bar, the photo, and the tools under it or beside it. */
export const Workspace = observer(function Workspace({ editor }: PanelProps): ReactElement {
  const styles = useStyles();
  const { library } = useApp();
  const { kind, id } = editor.subject;
  const preview = previewOf(editor);
  const tools = toolsFor[kind];
  const [tool, setTool] = useState(tools[0]);
  // A control that is taken away under the finger never reports the end of its gesture.
  useEffect(() => () => editor.endGesture(), [editor, tool]);

  const insets = useSafeAreaInsets();
  const isInSeries = computed(() => library.seriesOf(id).length > 1).get();
  const takenHeight = insets.top + insets.bottom + (isInSeries ? FILMSTRIP_HEIGHT : 0);
  const window = useWindowDimensions();
  const { isBeside, ...panelSize } = layOutPanel(window, takenHeight);
  const hasRail = window.width > window.height;
  const aboveHomeBar = { paddingBottom: insets.bottom };
  const tabs = (
    <ToolTabs editor={editor} tools={tools} open={tool} onOpen={setTool} upright={hasRail} />
  );

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <TopBar preview={preview} />
      <View style={[styles.fill, isBeside && styles.row]}>
        <View style={[styles.fill, hasRail && aboveHomeBar]}>
          <PhotoStage preview={preview} tool={tool} />
          {isInSeries && <Filmstrip editor={editor} />}
        </View>
        <View style={[styles.controls, isBeside && styles.beside, hasRail && aboveHomeBar]}>
          <View style={panelSize}>
            <ToolPanel editor={editor} tool={tool} />
          </View>
          {hasRail && tabs}
        </View>
      </View>
      {!hasRail && <View style={[styles.controls, aboveHomeBar]}>{tabs}</View>}
    </SafeAreaView>
  );
});

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  controls: { backgroundColor: colors.surface },
  beside: { flexDirection: 'row', paddingTop: space.xs, borderTopLeftRadius: radius.group },
}));
