import { yieldToEventLoop } from './yieldToEventLoop';

const SLICE_DURATION_MS = 8;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('The job was aborted');
  }
}

/** Calls `visit` on each item in turn, and yields to the UI first and after each time slice. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void | Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  let sliceEndsAt = 0;
  for (const item of items) {
    if (Date.now() >= sliceEndsAt) {
      await yieldToEventLoop();
      sliceEndsAt = Date.now() + SLICE_DURATION_MS;
    }
    throwIfAborted(signal);
    await visit(item);
  }
  throwIfAborted(signal);
}
