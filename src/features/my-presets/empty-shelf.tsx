import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app-context';
import type { Shelf } from '../../state/editing/preset-shelves';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

interface Props {
  readonly shelf: Shelf;
  readonly onClearSearch: () => void;
}

export const EmptyShelf = observer(function EmptyShelf({
  shelf,
  onClearSearch,
}: Props): ReactElement {
  const { backup } = useApp();
  if (shelf.presets.length > 0) {
    return (
      <EmptyState icon={Search} title="No presets match" detail="Try another name or pack.">
        <Button label="Clear search" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  if (shelf.kind === 'favorites') {
    return <EmptyState icon={Star} title="No favorites yet" detail="Tap the star of any preset." />;
  }
  return (
    <EmptyState
      icon={SwatchBook}
      title="No presets yet"
      detail="Save a look from the Editor, or import LUTs, Lightroom presets and whole packs."
    >
      {backup.isAvailable && (
        <Button
          label="Restore"
          icon={CloudDownload}
          disabled={backup.isRestoring}
          onPress={() => backup.restore()}
        />
      )}
    </EmptyState>
  );
});
