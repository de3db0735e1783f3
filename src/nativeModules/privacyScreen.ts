import type {PrivacyScreen} from '@services/types';
import NativePrivacyScreenAndroid from './specs/NativePrivacyScreenAndroid';

/** iOS has no module: its scene delegate always covers an inactive window. */
export const privacyScreen: PrivacyScreen = {
  setAppLockEnabled: isEnabled =>
    NativePrivacyScreenAndroid?.setAppLockEnabled(isEnabled),
};
