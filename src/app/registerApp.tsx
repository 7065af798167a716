import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import type { Services } from '../services/Services';
import { App } from './App';
import { startApp, type RunningApp } from './startApp';

/** Starts the app on `services` and registers its root component. A phone entry point calls it once. */
export function registerApp(services: Services): RunningApp {
  const app = startApp(services);

  function Root() {
    return <App services={services} store={app.store} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  return app;
}
