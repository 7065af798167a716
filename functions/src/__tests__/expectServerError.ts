import type { ServerErrorReason } from '../../../src/domain/serverContract';

export function expectServerError(
  promise: Promise<unknown>,
  reason: ServerErrorReason,
  messagePart = '',
) {
  return expect(promise).rejects.toMatchObject({
    details: { reason },
    message: expect.stringContaining(messagePart),
  });
}
