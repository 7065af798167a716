import { RequestTracker } from '../firebase/RequestTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects a request that gets no answer in 30 seconds', async () => {
  const request = new RequestTracker().runRequest(() => new Promise(() => {}));

  jest.advanceTimersByTime(30_000);

  await expect(request).rejects.toThrow('timed out');
});

it('sends no request after it is closed', async () => {
  const tracker = new RequestTracker();
  const sendRequest = jest.fn(async () => {});
  tracker.close();

  await expect(tracker.runRequest(sendRequest)).rejects.toThrow('closed');

  expect(sendRequest).not.toHaveBeenCalled();
});
