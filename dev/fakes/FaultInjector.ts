/** Makes a fake's calls fail or wait on demand. */
export class FaultInjector {
  /** While set, every call rejects with it. */
  error: Error | null = null;
  delayMs = 0;
  private pausedCalls: Promise<void> | null = null;

  /** Blocks every call until the returned function is called. */
  pauseCalls(): () => void {
    let resolvePausedCalls = () => {};
    this.pausedCalls = new Promise(resolve => {
      resolvePausedCalls = resolve;
    });
    return () => {
      this.pausedCalls = null;
      resolvePausedCalls();
    };
  }

  async applyFaults(): Promise<void> {
    await this.pausedCalls;
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.delayMs));
    }
    if (this.error) {
      throw this.error;
    }
  }
}
