import type { z } from 'zod/v3';

/** Returns undefined when `value` is missing, is not JSON, or does not match `schema`. */
export function parseValue<Output>(
  value: string | undefined,
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
): Output | undefined {
  try {
    return value === undefined ? undefined : schema.parse(JSON.parse(value));
  } catch {
    return undefined;
  }
}
