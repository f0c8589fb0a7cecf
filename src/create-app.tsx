import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { ServicesContext } from './features/shell/use-startup';
import type { Services } from './ports/services';

/** The whole app, over whichever host's services. */
export function createApp(services: Services): ComponentType {
  const routes = require.context('./app');
  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
