import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useApp } from '../state/app-context';
import { IconButton } from '../ui/icon-button';

interface Props {
  readonly presetId: string;
  readonly label?: string;
}

export const FavoriteButton = observer(function FavoriteButton({
  presetId,
  label = 'Favorite',
}: Props): ReactElement {
  const { collection, notices } = useApp();
  const isFavorite = collection.isFavorite(presetId);
  const toggle = (): Promise<void> =>
    collection
      .setFavorite(presetId, !isFavorite)
      .catch((error: unknown) => notices.fail(error, 'Couldn’t change your favorites'));
  return (
    <IconButton
      label={label}
      icon={Star}
      selected={isFavorite}
      filled={isFavorite}
      onPress={toggle}
    />
  );
});
