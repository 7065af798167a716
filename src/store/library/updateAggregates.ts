import { v4 as createUuid } from 'uuid';
import type { StoredAggregate } from '../../domain/aggregate';
import type { ActionContext } from '../../domain/versioning';
import type { AppThunk, RootState } from '../types';
import { aggregatesStored } from './librarySlice';

/**
 * The one path by which records change. `buildAggregates` runs with writes locked, so it sees the
 * latest state; its result is stored atomically and only then shown. Nothing is stamped and the free
 * limit is not checked: that is `commitAction`'s job. Rejects when the write fails.
 */
export function updateAggregates(
  buildAggregates: (context: ActionContext, state: RootState) => readonly StoredAggregate[],
): AppThunk<Promise<void>> {
  return (dispatch, getState, { connection, services }) =>
    connection.runExclusive(async database => {
      const state = getState();
      if (!state.library.isOpen) {
        throw new Error('Cannot update aggregates before the library is open');
      }
      const context = {
        now: services.clock.getNow(),
        deviceId: state.library.deviceId,
        createId: () => createUuid(),
      };
      const aggregates = buildAggregates(context, state);
      if (aggregates.length > 0) {
        await database.aggregates.save(aggregates);
        dispatch(aggregatesStored(aggregates));
      }
    });
}
