import ScanSearch from 'lucide-react-native/icons/scan-search';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../ui/button';
import { Progress } from '../../../../ui/progress';
import { space } from '../../../../ui/theme';
import { PanelRow } from '../../panel-row';
import type { PanelProps } from '../../tool';
import { selectionOf } from './selection';

/** A row that starts with the Detect button, and shows the progress while a detection runs. */
export const DetectSubject = observer(function DetectSubject({
  editor,
  children,
}: PropsWithChildren<PanelProps>): ReactElement {
  const { detection } = selectionOf(editor);
  if (detection.progress !== null) {
    return (
      <View style={styles.progress}>
        <Progress
          label="Finding the subject"
          fraction={detection.progress}
          onCancel={() => detection.cancel()}
        />
      </View>
    );
  }
  const kind = editor.settled.selective.maskId ? 'secondary' : 'primary';
  return (
    <PanelRow>
      <Button
        compact
        kind={kind}
        icon={ScanSearch}
        label="Detect subject"
        onPress={() => detection.run()}
      />
      {children}
    </PanelRow>
  );
});

const styles = StyleSheet.create({ progress: { paddingHorizontal: space.lg } });
