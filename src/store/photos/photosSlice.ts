import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The photos of one cutting that are being added. */
export interface AddProgress {
  finishedCount: number;
  totalCount: number;
}

/** Photos that were just added or redated, and may precede their cutting's start date. */
export interface StartDateOffer {
  cuttingId: string;
  photoIds: string[];
}

interface PhotosState {
  /** The cutting whose "Add photo" sheet is open. */
  sourceSheetCuttingId: string | null;
  progressByCuttingId: Record<string, AddProgress>;
  startDateOffer: StartDateOffer | null;
  lastAddedPhotoId: string | null;
  /** Increases when files arrive, so that images on screen look for theirs again. */
  fileRevision: number;
  /** Operations that have files without records yet. No file is removed while it is above 0. */
  fileHoldCount: number;
}

const INITIAL_STATE: PhotosState = {
  sourceSheetCuttingId: null,
  progressByCuttingId: {},
  startDateOffer: null,
  lastAddedPhotoId: null,
  fileRevision: 0,
  fileHoldCount: 0,
};

export const photosSlice = createSlice({
  name: 'photos',
  initialState: INITIAL_STATE,
  reducers: {
    sourceSheetOpened(state, { payload: cuttingId }: PayloadAction<string>) {
      state.sourceSheetCuttingId = cuttingId;
    },
    sourceSheetClosed(state) {
      state.sourceSheetCuttingId = null;
    },
    photosQueued(state, { payload }: PayloadAction<{ cuttingId: string; photoCount: number }>) {
      const progress = state.progressByCuttingId[payload.cuttingId];
      state.progressByCuttingId[payload.cuttingId] = {
        finishedCount: progress?.finishedCount ?? 0,
        totalCount: (progress?.totalCount ?? 0) + payload.photoCount,
      };
    },
    photoProcessed(state, { payload: cuttingId }: PayloadAction<string>) {
      const progress = state.progressByCuttingId[cuttingId];
      if (progress && progress.finishedCount + 1 < progress.totalCount) {
        progress.finishedCount += 1;
      } else {
        delete state.progressByCuttingId[cuttingId];
      }
    },
    photoAdded(state, { payload: photoId }: PayloadAction<string>) {
      state.lastAddedPhotoId = photoId;
    },
    startDateOfferChanged(state, { payload }: PayloadAction<StartDateOffer | null>) {
      state.startDateOffer = payload;
    },
    photoFilesArrived(state) {
      state.fileRevision += 1;
    },
    fileHoldAcquired(state) {
      state.fileHoldCount += 1;
    },
    fileHoldReleased(state) {
      state.fileHoldCount -= 1;
    },
  },
});

export const {
  sourceSheetOpened,
  sourceSheetClosed,
  photosQueued,
  photoProcessed,
  photoAdded,
  startDateOfferChanged,
  photoFilesArrived,
  fileHoldAcquired,
  fileHoldReleased,
} = photosSlice.actions;
