import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportSheet } from '../../features/export/export-sheet';

export default function ExportRoute(): ReactElement {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  return <ExportSheet ids={ids} />;
}
