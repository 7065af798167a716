/** Lets one loop wait for events without missing those that occur while it works. */
export class Wakeup {
  private isSignaled = false;
  private resolveWait = () => {};

  signal(): void {
    this.isSignaled = true;
    this.resolveWait();
  }

  /** Resolves once `signal` has been called since the previous wait. */
  async waitForSignal(): Promise<void> {
    if (!this.isSignaled) {
      await new Promise<void>(resolve => {
        this.resolveWait = resolve;
      });
    }
    this.isSignaled = false;
  }
}
