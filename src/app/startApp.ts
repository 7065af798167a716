import type { Services } from '../services/Services';
import { combineUnsubscribes, type Unsubscribe } from '../services/Unsubscribe';
import { watchClock } from '../store/clock/watchClock';
import { createAppStore, type AppStore } from '../store/createAppStore';
import { watchLanguage } from '../store/documents/watchLanguage';
import { loadLibrary } from '../store/library/loadLibrary';
import { watchNotifications } from '../store/notifications/watchNotifications';
import { watchPhotoFiles } from '../store/photos/watchPhotoFiles';
import { watchPurchases } from '../store/purchase/watchPurchases';

export interface RunningApp<AppServices extends Services = Services> {
  services: AppServices;
  store: AppStore;
  stop: Unsubscribe;
}

/**
 * Starts everything that works without a screen, because a notification's action can launch the app
 * in the background. Sync starts later, after `App`'s first render.
 */
export function startApp<AppServices extends Services>(
  services: AppServices,
): RunningApp<AppServices> {
  const store = createAppStore(services);
  const watchers = [watchClock, watchLanguage, watchPurchases, watchNotifications, watchPhotoFiles];
  const stop = combineUnsubscribes(watchers.map(watch => store.dispatch(watch())));
  void store.dispatch(loadLibrary());
  return { services, store, stop };
}
