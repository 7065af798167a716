import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../services/Notifier';

/** A tap on a notification. `cuttingId` is null for a summary. */
export interface NotificationTap {
  cuttingId: string | null;
}

interface NotificationsState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  isRequestingPermission: boolean;
  /** Kept until the navigator is mounted and has opened its screen. */
  unhandledTap: NotificationTap | null;
}

const INITIAL_STATE: NotificationsState = {
  permission: null,
  isRequestingPermission: false,
  unhandledTap: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: INITIAL_STATE,
  reducers: {
    permissionChanged: (state, action: PayloadAction<NotificationPermission>) => {
      state.permission = action.payload;
    },
    permissionRequestStarted: state => {
      state.isRequestingPermission = true;
    },
    permissionRequestEnded: state => {
      state.isRequestingPermission = false;
    },
    notificationTapped: (state, action: PayloadAction<NotificationTap>) => {
      state.unhandledTap = action.payload;
    },
    notificationTapHandled: state => {
      state.unhandledTap = null;
    },
  },
});

export const {
  permissionChanged,
  permissionRequestStarted,
  permissionRequestEnded,
  notificationTapped,
  notificationTapHandled,
} = notificationsSlice.actions;
