import { v4 as createUuid } from 'uuid';
import { addCutting, getAggregate } from '../../../../dev/testing/cuttings';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { addTestPhoto } from '../../../../dev/testing/photos';
import { applyToAggregate } from '../../../domain/aggregate';
import type { Photo } from '../../../domain/records';
import { runUndoableAction } from '../../feedback/undoThunks';
import { deletePhoto } from '../../library/cuttingThunks';
import { updateAggregates } from '../../library/updateAggregates';

/** Needs fake timers. Runs the background jobs that are due, with the reruns that they request. */
export async function runDueJobs(): Promise<void> {
  await jest.advanceTimersByTimeAsync(100);
}

/** Needs fake timers. Resolves once the launch's scan for orphan files has finished. */
export async function launchAppWithPhoto(): Promise<{ app: TestApp; photo: Photo }> {
  const app = await launchApp();
  const photo = await addTestPhoto(app, await addCutting(app));
  await runDueJobs();
  return { app, photo };
}

export async function deletePhotoWithUndo(app: TestApp, photo: Photo): Promise<void> {
  await app.store.dispatch(runUndoableAction(deletePhoto(photo.cuttingId, photo.id), 'Deleted'));
  await runDueJobs();
}

/** Stores `changes` to `photo` as a merge from another device does. */
export async function mergeRemotePhoto(app: TestApp, photo: Photo, changes: Partial<Photo>) {
  const photos = [{ ...photo, updatedByDeviceId: createUuid(), ...changes }];
  await app.store.dispatch(
    updateAggregates(() => [applyToAggregate(getAggregate(app, photo.cuttingId), { photos })]),
  );
  await runDueJobs();
}
