import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Prompts only while the authorization status is undetermined. */
  requestAuthorization(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('SniplingCameraIOS');
