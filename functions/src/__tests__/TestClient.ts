import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInAnonymously,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import {
  EMULATOR_FIREBASE_OPTIONS,
  EMULATOR_HOST,
  getEmulatorPorts,
} from '../../../dev/emulators/emulatorSettings';
import { getTestPortOffset } from '../../../dev/emulators/testPortOffset';
import { UNLOCK_PRODUCT_ID } from '../../../src/domain/product';
import {
  deleteAccountResponseSchema,
  exchangeIdentityTokenResponseSchema,
  FUNCTIONS_REGION,
  verifyPurchaseResponseSchema,
  type CallableName,
} from '../../../src/domain/serverContract';

/** Calls the functions through the client SDK, and parses each response with the contract. */
export class TestClient {
  private readonly app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  private readonly auth = getAuth(this.app);
  private readonly functions = getFunctions(this.app, FUNCTIONS_REGION);

  constructor() {
    const ports = getEmulatorPorts(getTestPortOffset());
    connectAuthEmulator(this.auth, `http://${EMULATOR_HOST}:${ports.auth}`, {
      disableWarnings: true,
    });
    connectFunctionsEmulator(this.functions, EMULATOR_HOST, ports.functions);
  }

  get uid(): string {
    if (!this.auth.currentUser) {
      throw new Error('The client is signed out');
    }
    return this.auth.currentUser.uid;
  }

  async callFunction(name: CallableName, data: unknown): Promise<unknown> {
    return (await httpsCallable(this.functions, name)(data)).data;
  }

  async exchangeLogin(loginName: string, provider = 'icloud') {
    const token = `test-login:${loginName}`;
    return exchangeIdentityTokenResponseSchema.parse(
      await this.callFunction('exchangeIdentityToken', { provider, token }),
    );
  }

  async signIn(loginName: string = randomUUID()): Promise<this> {
    await signInWithCustomToken(this.auth, (await this.exchangeLogin(loginName)).customToken);
    return this;
  }

  async signInAnonymously(): Promise<this> {
    await signInAnonymously(this.auth);
    return this;
  }

  async verifyPurchase(purchaseToken: string, productId = UNLOCK_PRODUCT_ID) {
    return verifyPurchaseResponseSchema.parse(
      await this.callFunction('verifyPurchase', { store: 'app_store', productId, purchaseToken }),
    );
  }

  async deleteAccount(uid = this.uid) {
    return deleteAccountResponseSchema.parse(await this.callFunction('deleteAccount', { uid }));
  }
}

export async function disposeTestClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}

export function createPurchaseToken(): string {
  return `test-purchase:${randomUUID()}`;
}
