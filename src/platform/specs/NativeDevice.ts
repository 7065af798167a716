import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getAppVersion(): string;
  /** Returns 1 for Sunday to 7 for Saturday. */
  getFirstWeekday(): number;
  /** Returns a UUID that is created on first use and stored in a file excluded from backups. */
  getDeviceId(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SniplingDevice');
