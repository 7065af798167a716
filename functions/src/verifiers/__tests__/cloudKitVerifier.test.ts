import { expectServerError } from '../../__tests__/expectServerError';
import { createCloudKitVerifier } from '../cloudKitVerifier';
import { MockServer } from './MockServer';

let server: MockServer;
beforeEach(async () => {
  server = await MockServer.start();
});
afterEach(() => server.stop());

function verifyToken(token = 'web-auth-token', timeoutMs = 30_000) {
  return createCloudKitVerifier({
    origin: server.origin,
    containerId: 'iCloud.com.snipling',
    environment: 'production',
    apiToken: 'api-token',
    timeoutMs,
  })(token);
}

describe('CloudKit verifier', () => {
  it('returns the userRecordName of the caller', async () => {
    server.response = { status: 200, body: { userRecordName: '_abc123' } };
    expect(await verifyToken()).toBe('_abc123');
  });

  it('requests users/caller of the container with a percent-encoded token', async () => {
    server.response = { status: 200, body: { userRecordName: '_abc123' } };
    await verifyToken('a+b/c=&d');
    expect(server.requests[0]?.url).toBe(
      '/database/1/iCloud.com.snipling/production/public/users/caller?ckAPIToken=api-token&ckWebAuthToken=a%2Bb%2Fc%3D%26d',
    );
  });

  it.each([
    [400, 'BAD_REQUEST'],
    [401, 'AUTHENTICATION_FAILED'],
    [403, 'ACCESS_DENIED'],
    [421, 'AUTHENTICATION_REQUIRED'],
  ])('refuses the token on HTTP %i %s', async (status, serverErrorCode) => {
    server.response = { status, body: { serverErrorCode } };
    await expectServerError(verifyToken(), 'token_refused');
  });

  it.each([429, 500, 503])('reports a retryable failure on HTTP %i', async status => {
    server.response = { status, body: {} };
    await expectServerError(verifyToken(), 'provider_unavailable');
  });

  it('reports a retryable failure when the body has no userRecordName', async () => {
    server.response = { status: 200, body: {} };
    await expectServerError(verifyToken(), 'provider_unavailable');
  });

  it('reports a retryable failure when CloudKit does not answer within the timeout', async () => {
    await expectServerError(verifyToken('web-auth-token', 20), 'provider_unavailable');
  });

  it('keeps the API token out of the error', async () => {
    server.response = { status: 401, body: { reason: 'api-token is invalid' } };
    await expect(verifyToken()).rejects.toHaveProperty(
      'message',
      'CloudKit answered with HTTP 401',
    );
  });
});
