import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { startApp } from '../../src/app/startApp';
import { seedSampleData } from '../sampleData/seedSampleData';
import { renderControlPanel } from './panel/renderControlPanel';
import { parameters } from './parameters';
import './phone/app.css';
import { simulateFontScale } from './phone/simulateFontScale';
import { suppressClickAfterDrag } from './phone/suppressClickAfterDrag';
import { SystemBars } from './phone/SystemBars';
import type { Preview } from './Preview';
import { createPreviewServices } from './services/createPreviewServices';
import { clearAppDatabases } from './services/persistence';

export async function startPreview(rootElement: HTMLElement): Promise<void> {
  document.fonts.add(await new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load());
  if (parameters.fontScale !== 1) {
    simulateFontScale(parameters.fontScale);
  }

  suppressClickAfterDrag();

  const services = await createPreviewServices();
  const app = startApp(services);
  if (parameters.sample) {
    await seedSampleData(parameters.sample, app.store);
  }

  createRoot(rootElement).render(
    <>
      <App services={app.services} store={app.store} />
      {parameters.systemBars === 'on' && <SystemBars clock={services.clock} />}
    </>,
  );

  const preview: Preview = {
    services,
    store: app.store,
    async uninstallApp() {
      app.stop();
      await clearAppDatabases();
    },
  };
  window.preview = preview;
  if (parameters.frame === 'inner') {
    parent.preview = preview;
    renderControlPanel(preview);
  }
}
