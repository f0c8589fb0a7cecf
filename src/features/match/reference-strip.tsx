import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Edit } from '../../domain/library/edit';
import type { MatchStore } from '../../state/matching/match-store';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';
import { RecipeThumbnail } from '../../views/preset-thumbnail';

const PICTURE = { width: 72, height: 72 };
const RING = 2;

interface Props {
  readonly matching: MatchStore;
}

const Candidate = observer(function Candidate({
  matching,
  edit,
}: Props & { readonly edit: Edit }): ReactElement {
  const styles = useStyles();
  const isReference = matching.referenceId === edit.id;
  return (
    <Touchable
      role="radio"
      aria-label={edit.name}
      aria-checked={isReference}
      onPress={() => void matching.chooseReference(edit.id)}
      style={[styles.candidate, isReference && styles.chosen]}
    >
      <RecipeThumbnail
        key={edit.id}
        photo={edit.photo}
        recipe={{ ...edit.recipe, match: null }}
        size={PICTURE}
      />
    </Touchable>
  );
});

export const ReferenceStrip = observer(function ReferenceStrip({ matching }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.words}>
        <Text role="heading" variant="label">
          Reference
        </Text>
        <Text variant="caption" tone="muted">
          The others take on its light
        </Text>
      </View>
      <View role="radiogroup" aria-label="Reference" style={styles.candidates}>
        <FlashList
          horizontal
          data={matching.edits}
          keyExtractor={({ id }) => id}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.ends}
          renderItem={({ item }) => <Candidate matching={matching} edit={item} />}
        />
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  strip: {
    gap: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
  },
  candidates: { height: PICTURE.height + 4 * RING },
  ends: { paddingHorizontal: space.lg - 2 * RING },
  candidate: {
    padding: RING,
    borderWidth: RING,
    borderRadius: radius.photo + 2 * RING,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
}));
