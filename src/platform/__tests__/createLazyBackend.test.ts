import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { createLazyBackend } from '../createLazyBackend';

it('loads the backend once, at the first connection', async () => {
  const loadBackend = jest.fn(async () => new MemoryEnvironment().createBackend());
  const backend = createLazyBackend(loadBackend);
  expect(loadBackend).not.toHaveBeenCalled();

  await Promise.all([backend.connect(), backend.connect()]);

  expect(loadBackend).toHaveBeenCalledTimes(1);
});
