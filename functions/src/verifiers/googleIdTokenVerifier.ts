import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { HttpsError } from 'firebase-functions/https';
import { createServerError } from '../createServerError';
import type { IdentityVerifier } from './Verifiers';

interface GoogleIdTokenOptions {
  keySetUrl: string;
  clientId: string;
  timeoutMs: number;
}

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleIdTokenVerifier(options: GoogleIdTokenOptions): IdentityVerifier {
  const keySet = createRemoteJWKSet(new URL(options.keySetUrl), {
    timeoutDuration: options.timeoutMs,
  });

  // Tells a failed download of the keys, which is retryable, from a token with an unknown key.
  const getKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      const isTokenError =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenError
        ? error
        : createServerError('provider_unavailable', 'Failed to fetch the Google key set');
    });

  return async function verifyIdToken(token) {
    const { payload } = await jwtVerify(token, getKey, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: options.clientId,
      requiredClaims: ['exp'],
    }).catch((error: unknown) => {
      throw error instanceof HttpsError
        ? error
        : createServerError('token_refused', `Invalid Google ID token: ${String(error)}`);
    });
    if (!payload.sub) {
      throw createServerError('token_refused', 'The Google ID token has no "sub" claim');
    }
    return payload.sub;
  };
}
