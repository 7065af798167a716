import { z } from 'zod/v3';
import { fetchFromProvider } from './fetchFromProvider';
import type { IdentityVerifier } from './Verifiers';

interface CloudKitOptions {
  origin: string;
  containerId: string;
  environment: 'production' | 'development';
  apiToken: string;
  timeoutMs: number;
}

const callerSchema = z.object({ userRecordName: z.string().min(1) });

/** Asks CloudKit which user of this app's container a web auth token belongs to. */
export function createCloudKitVerifier(options: CloudKitOptions): IdentityVerifier {
  const { origin, containerId, environment, apiToken, timeoutMs } = options;

  return async function verifyWebAuthToken(token) {
    const query = new URLSearchParams({ ckAPIToken: apiToken, ckWebAuthToken: token });
    const { userRecordName } = await fetchFromProvider({
      providerName: 'CloudKit',
      url: `${origin}/database/1/${containerId}/${environment}/public/users/caller?${query}`,
      timeoutMs,
      refusalStatuses: [400, 401, 403, 421],
      bodySchema: callerSchema,
    });
    return userRecordName;
  };
}
