import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen } from '../../features/editor/editor-screen';

export default function EditPresetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorScreen kind="preset" id={id} />;
}
