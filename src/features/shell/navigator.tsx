import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useColors } from '../../ui/theme-context';
import { ScreenBoundary } from './screen-boundary';

const sheetOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** On these screens a swipe from the left is a slider or a handle, never "back". */
const SCREENS_WITH_DRAGS = /^(edit|preset-preview|match|sheets)/;

export function Navigator(): ReactElement {
  const { ground } = useColors();
  return (
    <Stack
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        gestureEnabled: !SCREENS_WITH_DRAGS.test(route.name),
        contentStyle: { backgroundColor: ground },
        ...(route.name.startsWith('sheets/') && sheetOptions),
      })}
    />
  );
}
