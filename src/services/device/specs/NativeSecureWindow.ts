import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  setSecure(isSecure: boolean): Promise<void>;
}

// SecureWindowModule.kt implements it. On iOS it is null.
export default TurboModuleRegistry.get<Spec>('SecureWindow');
