import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { EditSummary } from '../domain/library/edit';
import { useApp } from '../state/app-context';
import { Icon } from '../ui/icon';
import { onPhoto } from '../ui/theme';
import { themedStyles } from '../ui/theme-context';

interface Props {
  readonly edit: EditSummary;
  /** Keeps the picture as it is, and does no work. */
  readonly paused?: boolean;
}

/** Fills its parent with the edit's thumbnail, and keeps that up to date while it shows. */
export const EditThumbnail = observer(function EditThumbnail({
  edit,
  paused,
}: Props): ReactElement {
  const styles = useStyles();
  const { library } = useApp();
  const { id, revision } = edit;
  const fault = library.availability.faultOf(id);
  const uri = library.thumbnails.uriOf(edit);
  const [mendedUri, setMendedUri] = useState<string | null>(null);

  useEffect(
    () => (paused ? undefined : library.thumbnails.watch(id)),
    [library, id, revision, fault, paused],
  );

  const isMended = mendedUri === uri;
  const mend = (): void => {
    if (!isMended) void library.thumbnails.remake(id).then(() => setMendedUri(uri));
  };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      {uri !== null && (
        // A mended file keeps its name, so only a new key makes the image load again.
        <Image
          key={`${id} ${isMended}`}
          source={{ uri }}
          fadeDuration={0}
          onError={mend}
          style={StyleSheet.absoluteFill}
        />
      )}
      {library.problemOf(id) && (
        <View style={[StyleSheet.absoluteFill, styles.problem]}>
          <Icon icon={CircleAlert} tone="onAccent" />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.raised },
  problem: { alignItems: 'center', justifyContent: 'center', backgroundColor: onPhoto.shade },
}));
