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
const HEIGHT = { leastShare: 0.25, most: 360 };

function captionOf({ form, run }: Export): string {
  const first = form.edits.at(0);
  if (form.sceneProblem) return form.sceneProblem.message;
  if (!first) return '';
  const { width, height } = form.sizeOf(first);
  const size = `${width} × ${height} px`;
  return run.ids.length > 1 ? `First of ${countOf(run.ids.length, 'photo')} · ${size}` : size;
}

export const ExportPreview = observer(function ExportPreview(props: Export): ReactElement {
  const styles = useStyles();
  const room = useWindowDimensions().height;
  const height = Math.min(
    HEIGHT.most,
    Math.max(room * HEIGHT.leastShare, room - ROOM_FOR_CONTROLS),
  );
  return (
    <View style={[styles.easel, { height }]}>
      <SceneView scene={props.form.scene} label="Export preview" style={styles.picture} />
      <Text variant="caption" tone="muted" centered>
        {captionOf(props)}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  easel: {
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.group,
    backgroundColor: colors.ground,
  },
  picture: { flex: 1 },
}));
