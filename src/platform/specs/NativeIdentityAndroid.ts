import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type CredentialResponse = {
  outcome: 'granted' | 'no_credential' | 'cancelled';
  /** `idToken` and `accountId` (its `sub` claim) are null unless `outcome` is `granted`. */
  idToken: string | null;
  accountId: string | null;
};

/** The Google account, through Credential Manager. */
export interface Spec extends TurboModule {
  /** Resolves to the `accountId` of the last credential granted to this installation. */
  getLastAccountId(): Promise<string | null>;
  /** Offers the accounts that have signed in to the app before, and selects a single one itself. */
  requestAuthorizedAccount(serverClientId: string): Promise<CredentialResponse>;
  /** Opens the account chooser, which can add an account and ignores the sign-in prompts setting. */
  requestAnyAccount(serverClientId: string): Promise<CredentialResponse>;
}

export default TurboModuleRegistry.get<Spec>('SniplingIdentityAndroid');
