import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppContext } from '../../state/app-context';
import type { AppState } from '../../state/app-state';
import { appearanceSetting } from '../../state/appearance';
import { HapticsContext } from '../../ui/haptics-context';
import { palettes, type Scheme } from '../../ui/theme';
import { SchemeContext } from '../../ui/theme-context';
import { FailureScreen } from './failure-screen';
import { Navigator } from './navigator';
import { Toasts } from './toasts';
import { useStartup } from './use-startup';

function useScheme(app: AppState | null): Scheme {
  const chosen = app?.settings.get(appearanceSetting) ?? 'system';
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  useEffect(() => {
    // The phone's own keyboard, picker and share sheet follow too.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);
  return chosen === 'system' ? system : chosen;
}

/** What surrounds every screen: the stores, the theme and the toasts. */
export const Shell = observer(function Shell(): ReactElement {
  const { app, problem, retry } = useStartup();
  const scheme = useScheme(app);
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView
        role="main"
        style={[styles.root, { backgroundColor: palettes[scheme].ground }]}
      >
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {problem && <FailureScreen problem={problem} wayOut="Try again" onPress={retry} />}
        {app && (
          <AppContext value={app}>
            <HapticsContext value={app.services.device}>
              <Navigator />
              <Toasts />
            </HapticsContext>
          </AppContext>
        )}
      </GestureHandlerRootView>
    </SchemeContext>
  );
});

const styles = StyleSheet.create({ root: { flex: 1 } });
