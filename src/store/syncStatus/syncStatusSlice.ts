import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why sync is paused until the user chooses. */
export type SyncDecision = 'account_changed' | 'records_missing';

export interface SyncRequest {
  /** Allows the platform's consent sheet. */
  isUserInitiated?: boolean;
  /** Allows reconciliation to drop most of the cuttings. */
  isDropConfirmed?: boolean;
}

export interface SyncProgress {
  direction: 'download' | 'upload';
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus {
  /** `idle` means connected, with nothing left to transfer. */
  phase: 'stopped' | 'connecting' | 'syncing' | 'idle';
  /** True only while sync is on and the platform account is confirmed as the data's owner. */
  isActive: boolean;
  progress: SyncProgress | null;
  decision: SyncDecision | null;
  /** Each new object restarts the engine. Null suspends it. */
  request: SyncRequest | null;
}

const INITIAL_STATE: SyncStatus = {
  phase: 'stopped',
  isActive: false,
  progress: null,
  decision: null,
  request: {},
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: INITIAL_STATE,
  reducers: {
    syncStatusChanged: (state, action: PayloadAction<Partial<Omit<SyncStatus, 'request'>>>) => {
      Object.assign(state, action.payload);
    },
    syncRequested: (state, action: PayloadAction<SyncRequest>) => {
      state.request = { ...action.payload };
    },
    syncSuspended: state => {
      state.request = null;
    },
  },
});

export const { syncRequested, syncStatusChanged, syncSuspended } = syncStatusSlice.actions;
