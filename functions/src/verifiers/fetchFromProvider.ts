import type { z } from 'zod/v3';
import { createServerError } from '../createServerError';

interface ProviderRequest<Body> {
  providerName: string;
  url: string;
  headers?: Headers;
  timeoutMs: number;
  /** The HTTP statuses with which the provider refuses a token. Any other failure is retryable. */
  refusalStatuses: readonly number[];
  bodySchema: z.ZodType<Body>;
}

/** Gets a JSON body. Errors omit `url` and the cause's message, since both can contain tokens. */
export async function fetchFromProvider<Body>(request: ProviderRequest<Body>): Promise<Body> {
  const { providerName, url, headers, timeoutMs, refusalStatuses, bodySchema } = request;

  const response = await fetch(url, {
    headers,
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  }).catch(() => {
    throw createServerError(
      'provider_unavailable',
      `${providerName} is unreachable or did not answer in ${timeoutMs} ms`,
    );
  });
  const body = bodySchema.safeParse(await response.json().catch(() => null));

  if (!response.ok) {
    const reason = refusalStatuses.includes(response.status)
      ? 'token_refused'
      : 'provider_unavailable';
    throw createServerError(reason, `${providerName} answered with HTTP ${response.status}`);
  }
  if (!body.success) {
    throw createServerError(
      'provider_unavailable',
      `${providerName} answered with an invalid body`,
    );
  }
  return body.data;
}
