// Installs crypto.getRandomValues, backed by the platform's secure generator.
import 'react-native-get-random-values';

declare const crypto: {getRandomValues(array: Uint8Array): Uint8Array};

export function getRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}
