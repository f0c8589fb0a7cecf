import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Edit } from '../../domain/library/edit';
import { strengthParameter } from '../../domain/recipe/parameters';
import type { MatchStore } from '../../state/matching/match-store';
import { PhotoCaption } from '../../ui/photo-caption';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { RecipeThumbnail } from '../../views/preset-thumbnail';
import { describeMatch } from './describe-match';

const amountRange = { ...strengthParameter, label: 'Amount' };
/** Height over width. */
const PICTURE_SHAPE = 3 / 4;

interface Props {
  readonly matching: MatchStore;
  readonly edit: Edit;
  readonly width: number;
}

/** One photo before and after its correction, both under its own look. */
export const MatchRow = observer(function MatchRow({ matching, edit, width }: Props): ReactElement {
  const match = matching.matchOf(edit.id);
  const pictureWidth = Math.floor((width - 2 * space.lg - space.xs) / 2);
  const size = { width: pictureWidth, height: Math.round(pictureWidth * PICTURE_SHAPE) };
  const sides = [
    { caption: 'Before', recipe: { ...edit.recipe, match: null } },
    { caption: 'After', recipe: { ...edit.recipe, match } },
  ];
  return (
    <View role="group" aria-label={edit.name} style={styles.row}>
      <View style={styles.pair}>
        {sides.map(({ caption, recipe }) => (
          <View key={`${edit.id} ${caption}`}>
            <RecipeThumbnail photo={edit.photo} recipe={recipe} size={size} />
            <PhotoCaption text={caption} style={styles.caption} />
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {edit.name}
        </Text>
        <Text variant="caption" tone="muted">
          {match ? describeMatch(match) : 'Matching…'}
        </Text>
      </View>
      <Slider
        range={amountRange}
        value={match?.amount ?? amountRange.max}
        onChange={(amount) => matching.setAmount(edit.id, amount)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.lg },
  pair: { flexDirection: 'row', justifyContent: 'space-between' },
  caption: { position: 'absolute', left: space.xs, bottom: space.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
