import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CopySheet } from '../../features/clipboard/copy-sheet';

export default function CopyRoute(): ReactElement {
  const { edit } = useLocalSearchParams<{ edit: string }>();
  return <CopySheet editId={edit} />;
}
