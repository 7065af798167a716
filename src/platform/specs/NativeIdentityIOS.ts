import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** The iCloud account, through CloudKit. */
export interface Spec extends TurboModule {
  /** Resolves to `available`, `no_account`, `restricted` or `undetermined`. */
  getAccountStatus(): Promise<string>;
  getUserRecordName(): Promise<string>;
  fetchWebAuthToken(apiToken: string): Promise<string>;
  /** Enables `onAccountChanged`. Idempotent. */
  startObserving(): void;
  readonly onAccountChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('SniplingIdentityIOS');
