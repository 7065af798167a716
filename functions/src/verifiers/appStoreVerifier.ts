import { decodeProtectedHeader, jwtVerify } from 'jose';
import { z } from 'zod/v3';
import { UNLOCK_PRODUCT_ID } from '../../../src/domain/product';
import { createServerError } from '../createServerError';
import { isChainValidAt, verifyCertificateChain } from './appleCertificateChain';
import type { PurchaseVerifier, VerifiedPurchase } from './Verifiers';

interface AppStoreOptions {
  /** SHA-256 of the trusted root, in the format of `X509Certificate.fingerprint256`. */
  rootFingerprint: string;
  bundleId: string;
  /** Accepted values of a transaction's `environment`. */
  environments: readonly string[];
}

const transactionSchema = z.object({
  originalTransactionId: z.string().min(1),
  bundleId: z.string(),
  productId: z.literal(UNLOCK_PRODUCT_ID),
  type: z.literal('Non-Consumable'),
  environment: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

/** Verifies a StoreKit 2 signed transaction without a network request. */
export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  return signedTransaction =>
    verifyTransaction(signedTransaction, options).catch((error: unknown) => {
      throw createServerError('token_refused', `Invalid signed transaction: ${String(error)}`);
    });
}

async function verifyTransaction(
  signedTransaction: string,
  options: AppStoreOptions,
): Promise<VerifiedPurchase> {
  const chain = verifyCertificateChain(
    decodeProtectedHeader(signedTransaction).x5c,
    options.rootFingerprint,
  );
  const [leaf] = chain;
  const { payload } = await jwtVerify(signedTransaction, leaf.publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(payload);

  // Not the current time: a purchase outlives the certificate that signed it.
  if (!isChainValidAt(chain, transaction.signedDate)) {
    throw new Error('A certificate was not valid at signedDate');
  }
  if (transaction.bundleId !== options.bundleId) {
    throw new Error(`bundleId is "${transaction.bundleId}", expected "${options.bundleId}"`);
  }
  if (!options.environments.includes(transaction.environment)) {
    throw new Error(`environment "${transaction.environment}" is not accepted`);
  }
  return {
    purchaseId: `${transaction.environment}:${transaction.originalTransactionId}`,
    isRefunded: transaction.revocationDate !== undefined,
    statusAt: transaction.signedDate,
  };
}
