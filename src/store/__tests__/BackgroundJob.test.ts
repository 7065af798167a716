import { BackgroundJob } from '../BackgroundJob';

jest.useFakeTimers();

const REQUEST_DELAY_MS = 100;

function createJob() {
  const runJob = jest.fn<Promise<number | null>, []>().mockResolvedValue(null);
  return { runJob, job: new BackgroundJob(runJob, REQUEST_DELAY_MS) };
}

it('does not postpone a requested run for a later request', async () => {
  const { runJob, job } = createJob();
  job.requestRun();
  await jest.advanceTimersByTimeAsync(REQUEST_DELAY_MS - 1);

  job.requestRun();
  await jest.advanceTimersByTimeAsync(1);

  expect(runJob).toHaveBeenCalledTimes(1);
});

it('runs once more for the requests made during a run', async () => {
  const { runJob, job } = createJob();
  runJob.mockImplementationOnce(async () => {
    job.requestRun();
    job.requestRun();
    return null;
  });

  job.requestRun();
  await jest.runAllTimersAsync();

  expect(runJob).toHaveBeenCalledTimes(2);
});

it('replaces the delay that a run returned with that of a request', async () => {
  const { runJob, job } = createJob();
  runJob.mockResolvedValueOnce(60_000);
  job.requestRun();
  await jest.advanceTimersByTimeAsync(REQUEST_DELAY_MS);

  job.requestRun();
  await jest.advanceTimersByTimeAsync(REQUEST_DELAY_MS);

  expect(runJob).toHaveBeenCalledTimes(2);
});

it('cancels a requested run when it is stopped', async () => {
  const { runJob, job } = createJob();
  job.requestRun();

  job.stop();
  await jest.runAllTimersAsync();

  expect(runJob).not.toHaveBeenCalled();
});
