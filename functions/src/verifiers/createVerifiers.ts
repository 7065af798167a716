import { GoogleAuth } from 'google-auth-library';
import { z } from 'zod/v3';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createCloudKitVerifier } from './cloudKitVerifier';
import { createGoogleIdTokenVerifier } from './googleIdTokenVerifier';
import { createPlayStoreVerifier } from './playStoreVerifier';
import type { Verifiers } from './Verifiers';

/** The iOS bundle id and the Android package name. */
const APP_ID = 'com.snipling';
const ICLOUD_CONTAINER_ID = 'iCloud.com.snipling';

/** SHA-256 of "Apple Root CA - G3" (https://www.apple.com/certificateauthority/), valid until 2039. */
const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

const PROVIDER_TIMEOUT_MS = 10_000;

const settingsSchema = z.object({
  ICLOUD_API_TOKEN: z.string().default(''),
  ICLOUD_ENVIRONMENT: z.enum(['production', 'development']).default('production'),
  GOOGLE_SERVER_CLIENT_ID: z.string().default(''),
  APP_STORE_ENVIRONMENTS: z.enum(['', 'Production', 'Sandbox', 'Production,Sandbox']).default(''),
  PLAY_STORE_ENABLED: z.enum(['', 'true', 'false']).default(''),
});

/** Creates the real verifiers from the variables that `functions/.env.example` lists. */
export function createVerifiers(environment: Record<string, string | undefined>): Verifiers {
  const settings = settingsSchema.parse(environment);
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

  return {
    identity: {
      icloud: settings.ICLOUD_API_TOKEN
        ? createCloudKitVerifier({
            origin: 'https://api.apple-cloudkit.com',
            containerId: ICLOUD_CONTAINER_ID,
            environment: settings.ICLOUD_ENVIRONMENT,
            apiToken: settings.ICLOUD_API_TOKEN,
            timeoutMs: PROVIDER_TIMEOUT_MS,
          })
        : null,
      google: settings.GOOGLE_SERVER_CLIENT_ID
        ? createGoogleIdTokenVerifier({
            keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
            clientId: settings.GOOGLE_SERVER_CLIENT_ID,
            timeoutMs: PROVIDER_TIMEOUT_MS,
          })
        : null,
    },
    purchase: {
      app_store: settings.APP_STORE_ENVIRONMENTS
        ? createAppStoreVerifier({
            rootFingerprint: APPLE_ROOT_FINGERPRINT,
            bundleId: APP_ID,
            environments: settings.APP_STORE_ENVIRONMENTS.split(','),
          })
        : null,
      play_store:
        settings.PLAY_STORE_ENABLED === 'true'
          ? createPlayStoreVerifier({
              origin: 'https://androidpublisher.googleapis.com',
              packageName: APP_ID,
              getAuthorizationHeaders: () => googleAuth.getRequestHeaders(),
              timeoutMs: PROVIDER_TIMEOUT_MS,
            })
          : null,
    },
  };
}
