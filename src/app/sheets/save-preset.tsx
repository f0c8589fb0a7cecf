import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SavePresetSheet } from '../../features/save-preset/save-preset-sheet';

export default function SavePresetRoute(): ReactElement {
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  return <SavePresetSheet editId={edit} />;
}
