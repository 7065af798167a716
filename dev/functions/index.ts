import { createCallables } from '../../functions/src/createCallables';
import { testVerifiers } from './testVerifiers';

// The CLI's discovery process does not inherit this variable, which stops firebase-admin from
// probing for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

export const { exchangeIdentityToken, verifyPurchase, deleteAccount } =
  createCallables(testVerifiers);
