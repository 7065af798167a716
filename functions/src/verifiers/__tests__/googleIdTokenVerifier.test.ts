import { generateKeyPairSync } from 'node:crypto';
import { SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { expectServerError } from '../../__tests__/expectServerError';
import { createGoogleIdTokenVerifier } from '../googleIdTokenVerifier';
import { MockServer } from './MockServer';

const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const nowSeconds = Math.floor(Date.now() / 1000);
const validClaims = {
  iss: 'https://accounts.google.com',
  aud: 'server-client-id',
  sub: '1234567890',
  exp: nowSeconds + 3600,
};

let server: MockServer;
beforeEach(async () => {
  server = await MockServer.start();
  const publicKey = { ...googleKeys.publicKey.export({ format: 'jwk' }), kid: 'key-1' };
  server.response = { status: 200, body: { keys: [publicKey] } };
});
afterEach(() => server.stop());

function signToken(claims: JWTPayload = {}, privateKey = googleKeys.privateKey, kid = 'key-1') {
  return new SignJWT({ ...validClaims, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(privateKey);
}

function verifyToken(token: string, timeoutMs = 30_000) {
  return createGoogleIdTokenVerifier({
    keySetUrl: `${server.origin}/certs`,
    clientId: 'server-client-id',
    timeoutMs,
  })(token);
}

describe('Google ID token verifier', () => {
  it.each(['https://accounts.google.com', 'accounts.google.com'])(
    'returns the subject of a token from %s',
    async iss => {
      expect(await verifyToken(await signToken({ iss }))).toBe('1234567890');
    },
  );

  it.each<[string, JWTPayload]>([
    ['that has expired', { exp: nowSeconds - 60 }],
    ['without an expiry', { exp: undefined }],
    ['for another app', { aud: 'other-client-id' }],
    ['from another issuer', { iss: 'https://accounts.example.com' }],
    ['without a subject', { sub: undefined }],
  ])('refuses a token %s', async (_description, claims) => {
    await expectServerError(verifyToken(await signToken(claims)), 'token_refused');
  });

  it('refuses a token signed with another private key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    await expectServerError(verifyToken(await signToken({}, privateKey)), 'token_refused');
  });

  it('refuses a token with an unknown key id', async () => {
    await expectServerError(
      verifyToken(await signToken({}, googleKeys.privateKey, 'key-2')),
      'token_refused',
    );
  });

  it('refuses an unsigned token', async () => {
    await expectServerError(verifyToken(new UnsecuredJWT(validClaims).encode()), 'token_refused');
  });

  it('refuses a token that is not a JWT', async () => {
    await expectServerError(verifyToken('not-a-jwt'), 'token_refused');
  });

  it('reports a retryable failure when the key set request fails', async () => {
    server.response = { status: 503, body: {} };
    await expectServerError(verifyToken(await signToken()), 'provider_unavailable');
  });

  it('reports a retryable failure when the key set request times out', async () => {
    server.response = null;
    await expectServerError(verifyToken(await signToken(), 20), 'provider_unavailable');
  });
});
