import { createCallables } from './createCallables';
import { createVerifiers } from './verifiers/createVerifiers';

export const { exchangeIdentityToken, verifyPurchase, deleteAccount } = createCallables(
  createVerifiers(process.env),
);
