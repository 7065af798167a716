import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns false when the runtime is not Hermes. The return value also makes the call
   * synchronous, so it runs on the JavaScript thread as Hermes requires.
   */
  resetTimeZoneCache(): boolean;
  /** Enables `onTimeChanged`. Idempotent. */
  startObserving(): void;
  /** Emitted after the system time or time zone changes. */
  readonly onTimeChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SniplingClock');
