import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import Columns2 from 'lucide-react-native/icons/columns-2';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { isCustom } from '../../domain/collection/custom-preset';
import type { Preset } from '../../domain/preset';
import { cubeLossesOf } from '../../formats/cube/look-as-cube';
import { useApp } from '../../state/app-context';
import type { AppState } from '../../state/app-state';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { deletePresets, duplicatePreset } from './preset-commands';

function cubeNote({ recipe }: Preset): string {
  const { leftOut, approximated } = cubeLossesOf(recipe);
  const sentence = (start: string, names: readonly string[]): string =>
    names.length > 0 ? ` ${start} ${names.join(', ').toLowerCase()}.` : '';
  const losses = sentence('Left out:', leftOut) + sentence('Approximated:', approximated);
  return `A LUT for other apps and video editors.${losses}`;
}

function actionsFor(app: AppState, preset: Preset): MenuAction[] {
  const { collection, presetSharing } = app;
  const { id } = preset;
  const forAny: MenuAction[] = [
    { label: 'Duplicate', icon: CopyPlus, run: () => duplicatePreset(app, preset) },
    { label: 'Preview', icon: Columns2, run: () => router.navigate(`/preset-preview/${id}`) },
  ];
  if (!isCustom(preset)) return forAny;
  return [
    { label: 'Edit', icon: SlidersHorizontal, run: () => router.navigate(`/edit-preset/${id}`) },
    { label: 'Rename', icon: Pencil, run: () => router.navigate(`/sheets/rename-preset?id=${id}`) },
    ...forAny,
    {
      label: 'Export .mypreset',
      icon: Share,
      run: async () => presetSharing.shareMypreset(await collection.latest(preset)),
    },
    {
      label: 'Export .cube',
      detail: cubeNote(preset),
      icon: Box,
      run: async () => presetSharing.shareCube(await collection.latest(preset)),
    },
    { label: 'Delete', icon: Trash, destructive: true, run: () => deletePresets(app, [preset]) },
  ];
}

interface Props {
  readonly preset: Preset;
  readonly onClose: () => void;
}

export function PresetMenu({ preset, onClose }: Props): ReactElement {
  return (
    <ActionMenu title={preset.name} actions={actionsFor(useApp(), preset)} onClose={onClose} />
  );
}
