import { combineReducers } from '@reduxjs/toolkit';
import { clockSlice } from './clock/clockSlice';
import { documentsSlice } from './documents/documentsSlice';
import { feedbackReducer } from './feedback/feedbackSlice';
import { libraryReducer } from './library/librarySlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { photosSlice } from './photos/photosSlice';
import { syncStatusSlice } from './syncStatus/syncStatusSlice';

export const rootReducer = combineReducers({
  clock: clockSlice.reducer,
  documents: documentsSlice.reducer,
  feedback: feedbackReducer,
  library: libraryReducer,
  notifications: notificationsSlice.reducer,
  photos: photosSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
});
