import { expectServerError } from '../../__tests__/expectServerError';
import { createPlayStoreVerifier } from '../playStoreVerifier';
import { MockServer } from './MockServer';

let server: MockServer;
beforeEach(async () => {
  server = await MockServer.start();
  server.response = { status: 200, body: { purchaseState: 0 } };
});
afterEach(() => server.stop());

function verifyToken(purchaseToken = 'play-token', timeoutMs = 30_000) {
  return createPlayStoreVerifier({
    origin: server.origin,
    packageName: 'com.snipling',
    getAuthorizationHeaders: async () => new Headers({ Authorization: 'Bearer access-token' }),
    timeoutMs,
  })(purchaseToken);
}

describe('Play Store verifier', () => {
  it('accepts a purchased token', async () => {
    expect(await verifyToken()).toMatchObject({ purchaseId: 'play-token', isRefunded: false });
  });

  it("authenticates with the server's credentials", async () => {
    await verifyToken();
    expect(server.requests[0]?.headers.authorization).toBe('Bearer access-token');
  });

  it('requests the unlock of this app with the token as one path segment', async () => {
    await verifyToken('../other?x');
    expect(server.requests[0]?.url).toBe(
      '/androidpublisher/v3/applications/com.snipling/purchases/products/com.snipling.unlock/tokens/..%2Fother%3Fx',
    );
  });

  it('reports a cancelled purchase as refunded', async () => {
    server.response = { status: 200, body: { purchaseState: 1 } };
    expect(await verifyToken()).toMatchObject({ purchaseId: 'play-token', isRefunded: true });
  });

  it('does not grant a pending purchase', async () => {
    server.response = { status: 200, body: { purchaseState: 2 } };
    await expectServerError(verifyToken(), 'purchase_pending');
  });

  it('refuses a purchase of another product', async () => {
    server.response = { status: 200, body: { purchaseState: 0, productId: 'com.snipling.tip' } };
    await expectServerError(verifyToken(), 'token_refused');
  });

  it.each([
    ['a forged or foreign token', 400],
    ['an unknown token', 404],
    ['an expired token', 410],
  ])('refuses %s (HTTP %i)', async (_description, status) => {
    server.response = { status, body: { error: { code: status } } };
    await expectServerError(verifyToken(), 'token_refused');
  });

  it.each([401, 403, 429, 503])('reports a retryable failure on HTTP %i', async status => {
    server.response = { status, body: { error: { code: status } } };
    await expectServerError(verifyToken(), 'provider_unavailable');
  });

  it.each([{}, { purchaseState: 7 }])('does not grant on the body %j', async body => {
    server.response = { status: 200, body };
    await expectServerError(verifyToken(), 'provider_unavailable');
  });

  it('reports a retryable failure when Play does not answer within the timeout', async () => {
    server.response = null;
    await expectServerError(verifyToken('play-token', 20), 'provider_unavailable');
  });
});
