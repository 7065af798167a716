import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, type CallableOptions } from 'firebase-functions/https';
import { FUNCTIONS_REGION, type CallableName } from '../../src/domain/serverContract';
import { handleDeleteAccount, handleExchangeIdentityToken, handleVerifyPurchase } from './handlers';
import type { Verifiers } from './verifiers/Verifiers';

const CALLABLE_OPTIONS: CallableOptions = {
  region: FUNCTIONS_REGION,
  maxInstances: 10,
  timeoutSeconds: 30,
};

/** A large library has tens of thousands of documents. */
const DELETE_ACCOUNT_OPTIONS: CallableOptions = {
  ...CALLABLE_OPTIONS,
  timeoutSeconds: 540,
  memory: '512MiB',
};

/** Initializes the default Admin app, so an entry point calls it once. */
export function createCallables(verifiers: Verifiers) {
  const app = initializeApp();
  const services = { auth: getAuth(app), firestore: getFirestore(app) };

  return {
    exchangeIdentityToken: onCall<unknown>(CALLABLE_OPTIONS, request =>
      handleExchangeIdentityToken(services, verifiers, request),
    ),
    verifyPurchase: onCall<unknown>(CALLABLE_OPTIONS, request =>
      handleVerifyPurchase(services, verifiers, request),
    ),
    deleteAccount: onCall<unknown>(DELETE_ACCOUNT_OPTIONS, request =>
      handleDeleteAccount(services, request),
    ),
  } satisfies Record<CallableName, unknown>;
}
