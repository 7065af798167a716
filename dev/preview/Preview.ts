import type { startApp } from '../../src/app/startApp';
import type { PreviewServices } from './services/createPreviewServices';

/** What the control panel and browser tests can reach. */
export interface Preview {
  services: PreviewServices;
  store: ReturnType<typeof startApp>['store'];
  /** Stops the app and erases what uninstalling it would. Reload the page afterwards. */
  uninstallApp(): Promise<void>;
}

declare global {
  interface Window {
    preview: Preview;
  }
}
