import type { RunningApp } from '../../src/app/startApp';
import { createEvent } from '../../src/domain/events';
import { commitAction } from '../../src/store/library/commitAction';

/** Stores `eventCount` note events in one action. */
export async function addNoteEvents(
  { store }: Pick<RunningApp, 'store'>,
  cuttingId: string,
  eventCount: number,
  note = 'Note',
): Promise<void> {
  const { status } = await store.dispatch(
    commitAction(context => ({
      events: Array.from({ length: eventCount }, () =>
        createEvent({ cuttingId, type: 'note', note }, context),
      ),
    })),
  );
  if (status !== 'saved') {
    throw new Error(`Expected commitAction to return status "saved", received "${status}"`);
  }
}
