/** Resolves to the delay in milliseconds until the next run, or to null when none is needed. */
type RunJob = () => Promise<number | null>;

/** Runs a job on a timer, one run at a time. A request during a run causes one more run. */
export class BackgroundJob {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;
  private isRunRequested = false;
  private isStopped = false;

  /** `runJob` must not reject. Requests within `requestDelayMs` of the first share one run. */
  constructor(
    private readonly runJob: RunJob,
    private readonly requestDelayMs = 0,
  ) {}

  requestRun(): void {
    if (!this.isRunning && !this.isRunRequested) {
      this.scheduleRun(this.requestDelayMs);
    }
    this.isRunRequested = true;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) {
      this.timer = setTimeout(() => void this.executeRun(), delayMs);
    }
  }

  private async executeRun(): Promise<void> {
    this.isRunning = true;
    this.isRunRequested = false;
    const nextRunDelayMs = await this.runJob();
    this.isRunning = false;
    const delayMs = this.isRunRequested ? this.requestDelayMs : nextRunDelayMs;
    if (delayMs !== null) {
      this.scheduleRun(delayMs);
    }
  }
}
