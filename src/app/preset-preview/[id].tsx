import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PresetPreviewScreen } from '../../features/preset-preview/preset-preview-screen';

export default function PresetPreviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PresetPreviewScreen id={id} />;
}
