import { router, useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EditSummary } from '../../domain/library/edit';
import type { Size } from '../../domain/plane';
import { useApp } from '../../state/app-context';
import type { Selection } from '../../state/library/selection';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { onPhoto, radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';
import { EditThumbnail } from '../../views/edit-thumbnail';
import { formatDay } from './format-day';

interface Props {
  readonly edit: EditSummary;
  readonly size: Size;
  readonly selection: Selection;
  readonly onMenu: (edit: EditSummary) => void;
}

export const EditTile = observer(function EditTile({
  edit,
  size,
  selection,
  onMenu,
}: Props): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { library, services } = useApp();
  const isEditorOpening = library.picker.progress?.total === 1;
  const problem = library.problemOf(edit.id);
  const caption = problem?.message ?? formatDay(edit.updatedAt, services.clock.now());
  const isSelected = selection.has(edit.id);

  const press = (): void => {
    if (selection.isActive) selection.toggle([edit.id]);
    else router.navigate(`/edit/${edit.id}`);
  };

  return (
    <Touchable
      {...(selection.isActive && { role: 'checkbox', 'aria-checked': isSelected })}
      aria-label={`${edit.name}, ${caption}`}
      accessibilityActions={[{ name: 'longpress', label: 'More actions' }]}
      onAccessibilityAction={() => onMenu(edit)}
      onPress={press}
      onLongPress={() => onMenu(edit)}
      style={[styles.tile, { width: size.width }]}
    >
      <View style={[styles.print, size]}>
        <EditThumbnail edit={edit} paused={!isFocused || isEditorOpening} />
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
        {selection.isActive && (
          <View style={[styles.mark, isSelected && styles.marked]}>
            {isSelected && <Icon icon={Check} size={14} tone="onAccent" />}
          </View>
        )}
      </View>
      <Text variant="caption" tone={problem ? 'accent' : 'muted'} numberOfLines={2}>
        {caption}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: { gap: space.xs },
  print: { borderRadius: radius.photo, overflow: 'hidden' },
  outline: { borderWidth: 2, borderColor: colors.accent, borderRadius: radius.photo },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: onPhoto.line,
    backgroundColor: onPhoto.edge,
  },
  marked: { backgroundColor: colors.accentFill },
}));
