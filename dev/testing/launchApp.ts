import { startApp, type RunningApp } from '../../src/app/startApp';
import type { Services } from '../../src/services/Services';
import { waitForLibrary } from '../../src/store/library/waitForLibrary';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export type TestApp = RunningApp<FakeServices>;

const runningApps: RunningApp[] = [];

afterEach(() => {
  runningApps.splice(0).forEach(app => app.stop());
});

/** Starts the app without a screen and without waiting for its data. It stops after the test. */
export function startTestApp<AppServices extends Services>(
  services: AppServices,
): RunningApp<AppServices> {
  const app = startApp(services);
  runningApps.push(app);
  return app;
}

/** Starts the app without a screen, and resolves once the whole library is loaded. */
export async function launchApp(services: FakeServices = createFakeServices()): Promise<TestApp> {
  const app = startTestApp(services);
  await app.store.dispatch(waitForLibrary());
  return app;
}

/** Stops `app` and launches a new one on the same fakes, so only stored data carries over. */
export function relaunchApp(app: TestApp): Promise<TestApp> {
  app.stop();
  return launchApp(app.services);
}
