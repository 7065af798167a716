import { z } from 'zod/v3';

export const syncMetaSchema = z.object({
  isUnlockedByServer: z.boolean().default(false),
});
