import { z } from 'zod/v3';
import { UNLOCK_PRODUCT_ID } from '../../../src/domain/product';
import { createServerError } from '../createServerError';
import { fetchFromProvider } from './fetchFromProvider';
import type { PurchaseVerifier } from './Verifiers';

interface PlayStoreOptions {
  origin: string;
  packageName: string;
  getAuthorizationHeaders(): Promise<Headers>;
  timeoutMs: number;
}

const PURCHASE_STATE = { purchased: 0, cancelled: 1, pending: 2 } as const;

const productPurchaseSchema = z.object({
  purchaseState: z.nativeEnum(PURCHASE_STATE),
  productId: z.string().optional(),
});

/** Reads a purchase's current state from the Play Developer API (`purchases.products.get`). */
export function createPlayStoreVerifier(options: PlayStoreOptions): PurchaseVerifier {
  const productUrl = `${options.origin}/androidpublisher/v3/applications/${options.packageName}/purchases/products/${UNLOCK_PRODUCT_ID}`;

  return async function verifyPurchaseToken(purchaseToken) {
    // Taken before the request, so a slow answer cannot override a later one.
    const statusAt = Date.now();
    const { purchaseState, productId } = await fetchFromProvider({
      providerName: 'Google Play',
      url: `${productUrl}/tokens/${encodeURIComponent(purchaseToken)}`,
      headers: await options.getAuthorizationHeaders(),
      timeoutMs: options.timeoutMs,
      // 401 and 403 concern this server's credentials, not the token.
      refusalStatuses: [400, 404, 410],
      bodySchema: productPurchaseSchema,
    });
    if (productId !== undefined && productId !== UNLOCK_PRODUCT_ID) {
      throw createServerError('token_refused', `purchaseToken is for productId "${productId}"`);
    }
    if (purchaseState === PURCHASE_STATE.pending) {
      throw createServerError('purchase_pending', 'purchaseState is pending');
    }
    return {
      purchaseId: purchaseToken,
      isRefunded: purchaseState === PURCHASE_STATE.cancelled,
      statusAt,
    };
  };
}
