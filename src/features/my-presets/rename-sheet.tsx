import type { ReactElement } from 'react';
import { useApp } from '../../state/app-context';
import { PresetNameSheet } from '../../views/preset-name-sheet';

export function RenameSheet({ presetId }: { readonly presetId: string }): ReactElement {
  const { collection } = useApp();
  return (
    <PresetNameSheet
      title="Rename preset"
      initialName={collection.find(presetId)?.name}
      onSave={(name) => collection.rename(presetId, name)}
    />
  );
}
