import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  setAppLockEnabled(isEnabled: boolean): void;
}

// Codegen skips iOS for a module whose name ends in "Android".
export default TurboModuleRegistry.get<Spec>('PrivacyScreenAndroid');
