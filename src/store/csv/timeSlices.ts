import { yieldToEventLoop } from '../yieldToEventLoop';

const SLICE_DURATION_MS = 12;

/** Calls `visit` on each item in turn, and yields to the UI after each time slice. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void | Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  let sliceStartedAt = Date.now();
  for (const item of items) {
    if (signal?.aborted) {
      throw new Error('The job was aborted');
    }
    await visit(item);
    if (Date.now() - sliceStartedAt >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartedAt = Date.now();
    }
  }
}
