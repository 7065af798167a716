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
  requestCredential(
    serverClientId: string,
    filterByAuthorizedAccounts: boolean,
  ): Promise<CredentialResponse>;
}

export default TurboModuleRegistry.get<Spec>('SniplingIdentityAndroid');
