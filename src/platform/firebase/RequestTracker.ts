const REQUEST_TIMEOUT_MS = 30_000;

/** Rejects requests on a timeout or on close. Offline, the SDK leaves a write pending indefinitely. */
export class RequestTracker {
  isClosed = false;
  private readonly rejectors = new Set<(error: Error) => void>();

  runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) {
      return Promise.reject(new Error('Cannot send a request: the connection is closed'));
    }
    let cleanUp = () => {};
    return new Promise<Result>((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`The request timed out after ${REQUEST_TIMEOUT_MS} ms`)),
        REQUEST_TIMEOUT_MS,
      );
      this.rejectors.add(reject);
      cleanUp = () => {
        clearTimeout(timer);
        this.rejectors.delete(reject);
      };
      sendRequest().then(resolve, reject);
    }).finally(() => cleanUp());
  }

  close(): void {
    this.isClosed = true;
    this.rejectors.forEach(reject => reject(new Error('The connection closed during the request')));
  }
}
