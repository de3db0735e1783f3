import ReactNativeBiometrics from 'react-native-biometrics';
import type {Authenticator} from '@services/types';

// Android honours this option from API 30, which is why minSdkVersion is 30.
const biometrics = new ReactNativeBiometrics({allowDeviceCredentials: true});

export const authenticator: Authenticator = {
  isAvailable: async () => (await biometrics.isSensorAvailable()).available,
  authenticate: async promptMessage =>
    (await biometrics.simplePrompt({promptMessage})).success,
};
