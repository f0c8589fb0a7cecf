import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RenameSheet } from '../../features/my-presets/rename-sheet';

export default function RenameRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RenameSheet presetId={id} />;
}
