import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { freeClosedCanvases } from './browser/free-closed-canvases';
import { openInstall } from './browser/install';
import { scrollRowsByMouse } from './browser/mouse-scrolling';
import { becomeOnlyTab } from './browser/only-tab';
import { onSignal } from './browser/signals';
import { keepCanvasesSrgb } from './browser/srgb-canvas';

function showNotice(text: string): void {
  const notice = Object.assign(document.createElement('p'), { role: 'status', textContent: text });
  notice.style.cssText = 'margin: auto; padding: 2rem; font: 17px system-ui; text-align: center';
  document.getElementById('root')?.replaceChildren(notice);
}

async function start(): Promise<void> {
  keepCanvasesSrgb();
  scrollRowsByMouse();
  onSignal('reinstall', () => location.assign('/'));
  await becomeOnlyTab(() => showNotice('The app is open in another tab. Close it to go on here.'));
  showNotice('Starting…');
  const [install] = await Promise.all([
    openInstall(),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ]);
  freeClosedCanvases();
  // Skia's package needs CanvasKit at the moment that it is imported.
  const { createBrowserApp } = await import('./browser/app');
  registerRootComponent(createBrowserApp(install));
}

start().catch((error: unknown) => {
  showNotice(`The app could not start. ${String(error)}`);
  throw error;
});
