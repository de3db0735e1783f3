import {Platform} from 'react-native';

afterEach(() => {
  Platform.OS = 'ios';
});

/** Lasts for the current test. The default platform is iOS. */
export function setPlatform(platform: 'android' | 'ios'): void {
  Platform.OS = platform;
}
