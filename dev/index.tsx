import '@expo/metro-runtime';
// Installs the chunk loader behind `import()`.
import 'expo';
import './browser.css';
import './theme.css';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { loadFonts } from './browser/loadFonts';
import { openDevice } from './browser/openDevice';
import {
  APP_FRAME_QUERY,
  MIN_WIDE_PAGE_WIDTH,
  SEED_QUERY,
} from './browser/pageModes';
import { subscribeToFiles } from './browser/subscribeToFiles';
import { PanelDrawer } from './page/PanelDrawer';
import { WidePage } from './page/WidePage';

const isAppFrame = location.search === APP_FRAME_QUERY;

async function createPage(): Promise<ReactNode> {
  const wideWindow = matchMedia(`(min-width: ${MIN_WIDE_PAGE_WIDTH}px)`);
  wideWindow.addEventListener('change', () => location.reload());

  const [device, screen] = await Promise.all([
    window.devicePromise,
    // A separate chunk, so that only the document that shows the app evaluates it.
    wideWindow.matches ? null : import('./screen/launchApp'),
    loadFonts(),
  ]);
  subscribeToFiles(device.importPhoto);
  if (!screen) return <WidePage device={device} />;

  return (
    <>
      {screen.launchApp(device)}
      {!isAppFrame && <PanelDrawer device={device} />}
    </>
  );
}

window.devicePromise = window.parent.devicePromise ?? openDevice();

if (location.search !== SEED_QUERY) {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  void createPage().then(page => root.render(page));
}
