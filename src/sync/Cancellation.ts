/** Ends a run. React Native's `AbortSignal` has no `throwIfAborted`. */
export class Cancellation {
  isCancelled = false;
  private readonly cleanups = new Set<() => void>();

  /** Runs `cleanup` on cancellation, or at once if that has happened. */
  addCleanup(cleanup: () => void): void {
    if (this.isCancelled) {
      cleanup();
    } else {
      this.cleanups.add(cleanup);
    }
  }

  cancel(): void {
    this.isCancelled = true;
    this.cleanups.forEach(cleanup => cleanup());
    this.cleanups.clear();
  }

  throwIfCancelled(): void {
    if (this.isCancelled) {
      throw new Error('The operation was cancelled');
    }
  }

  /** Rejects on cancellation. */
  async delay(durationMs: number): Promise<void> {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, durationMs);
      this.addCleanup(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    this.throwIfCancelled();
  }
}
