import { useState, type ReactElement } from 'react';
import { groups, type Group } from '../../domain/recipe/parameters';
import { groupsOf, pickGroups } from '../../domain/recipe/values';
import { useApp } from '../../state/app-context';
import { SwitchRow } from '../../ui/switch-row';
import { GroupSwitches } from '../../views/group-switches';
import { PresetNameSheet } from '../../views/preset-name-sheet';

interface Props {
  /** Without an edit, the preset is made from the copied adjustments. */
  readonly editId?: string;
}

export function SavePresetSheet({ editId }: Props): ReactElement {
  const { backup, collection, library, notices, presetSharing } = useApp();
  const copied = collection.clipboard.look ?? {};
  const offered = editId ? groups : groupsOf(copied);
  const [chosen, setChosen] = useState<readonly Group[]>(offered);
  const [favorite, setFavorite] = useState(false);

  async function save(name: string): Promise<void> {
    const recipe = pickGroups(editId ? (await library.read(editId)).recipe : copied, chosen);
    const [saved] = await collection.add([{ name, recipe, favorite, pack: null }]);
    const offer = {
      detail: 'Keep your presets safe with cloud backup?',
      action: { label: 'Turn on', run: (): Promise<void> => backup.setOn(true) },
    };
    const share = { label: 'Share', run: (): Promise<void> => presetSharing.shareMypreset(saved) };
    const message = saved.name === name.trim() ? 'Preset saved' : `Saved as “${saved.name}”`;
    notices.show((await backup.takeOffer()) ? { message, ...offer } : { message, action: share });
  }

  return (
    <PresetNameSheet title="Save Preset" canSave={chosen.length > 0} onSave={save}>
      <SwitchRow label="Favorite" value={favorite} onChange={setFavorite} />
      <GroupSwitches offered={offered} chosen={chosen} onChange={setChosen} />
    </PresetNameSheet>
  );
}
