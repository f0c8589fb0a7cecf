import { registerRootComponent } from 'expo';
import { createApp } from '../../src/create-app';
import type { Install } from '../protocol';
import { browserServices } from './services';

export function launch(install: Install): void {
  registerRootComponent(createApp(browserServices(install)));
}
