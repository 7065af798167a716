import { z } from 'zod/v3';
import { instantSchema } from '../../domain/records';

/** What this device's store last reported. The server's answer is cached in the sync metadata. */
export const entitlementSchema = z.object({
  status: z.enum(['not_owned', 'owned', 'refunded']).default('not_owned'),
  /** The latest receipt. It is kept when the store stops listing it, so the server can check for a refund. */
  purchase: z
    .object({
      store: z.enum(['app_store', 'play_store']),
      productId: z.string(),
      purchaseToken: z.string(),
    })
    .nullable()
    .default(null),
  verifiedAt: instantSchema.nullable().default(null),
});
