import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { DatabaseConnection } from './persistence/DatabaseConnection';
import { rootReducer } from './rootReducer';
import type { ThunkDependencies } from './types';

export function createAppStore(services: Services) {
  const dependencies: ThunkDependencies = {
    services,
    connection: new DatabaseConnection(services.storage),
    subscribe: listener => store.subscribe(listener),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole library on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
