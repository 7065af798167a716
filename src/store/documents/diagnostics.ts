import { z } from 'zod/v3';

/** A bounded log of error codes. It holds no user text and no ids. */
export const diagnosticsSchema = z.object({
  entries: z.array(z.object({ at: z.number(), code: z.string() })).default([]),
});
