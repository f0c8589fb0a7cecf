import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { countOf } from '../../domain/count-of';
import type { Export } from '../../state/export/open-export';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { SceneView } from '../../views/scene-view';

/** Points that the rest of the sheet needs. The picture takes what is left, within its bounds. */
const ROOM_FOR_CONTROLS = 530;
const HEIGHT = { least: 140, most: 360 };

function captionOf({ form, run }: Export): string {
  const first = form.edits.at(0);
  if (form.sceneProblem) return form.sceneProblem.message;
  if (run.ids.length > 1) return `First of ${countOf(run.ids.length, 'photo')}`;
  if (!first) return '';
  const { width, height } = form.sizeOf(first);
  return `${width} × ${height} px`;
}

export const ExportPreview = observer(function ExportPreview(props: Export): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.easel, { height: useWindowDimensions().height - ROOM_FOR_CONTROLS }]}>
      <SceneView scene={props.form.scene} label="Export preview" style={styles.picture} />
      <Text variant="caption" tone="muted" centered>
        {captionOf(props)}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  easel: {
    minHeight: HEIGHT.least,
    maxHeight: HEIGHT.most,
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.group,
    backgroundColor: colors.ground,
  },
  picture: { flex: 1 },
}));
