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
  const [device] = await Promise.all([window.devicePromise, loadFonts()]);
  subscribeToFiles(device.importPhoto);

  // A separate chunk, so that only the document that shows the app evaluates it.
  const launchApp = async () =>
    (await import('./screen/launchApp')).launchApp(device);
  if (isAppFrame) return launchApp();

  const wideWindow = matchMedia(`(min-width: ${MIN_WIDE_PAGE_WIDTH}px)`);
  wideWindow.addEventListener('change', () => location.reload());
  if (wideWindow.matches) return <WidePage device={device} />;

  return (
    <>
      {await launchApp()}
      <PanelDrawer device={device} />
    </>
  );
}

window.devicePromise = window.parent.devicePromise ?? openDevice();

if (location.search !== SEED_QUERY) {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  void createPage().then(page => root.render(page));
}
