import {utf8fromStringLoose, utf8toString} from '@exodus/bytes/utf8.js';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {concatBytes} from '@noble/ciphers/utils.js';
import type {Services} from '@services/types';

const NONCE_BYTE_COUNT = 24;

export interface ColumnCipher {
  /** Returns the nonce, followed by the XChaCha20-Poly1305 ciphertext of the JSON. */
  encryptJson(value: unknown): Uint8Array;
  /** Throws when the key is wrong or the bytes were changed. */
  decryptJson(bytes: Uint8Array): unknown;
}

export function createColumnCipher(
  key: Uint8Array,
  getRandomBytes: Services['getRandomBytes'],
): ColumnCipher {
  return {
    encryptJson(value) {
      const nonce = getRandomBytes(NONCE_BYTE_COUNT);
      const plaintext = utf8fromStringLoose(JSON.stringify(value));
      return concatBytes(
        nonce,
        xchacha20poly1305(key, nonce).encrypt(plaintext),
      );
    },
    decryptJson(bytes) {
      const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
      const ciphertext = bytes.subarray(NONCE_BYTE_COUNT);
      return JSON.parse(
        utf8toString(xchacha20poly1305(key, nonce).decrypt(ciphertext)),
      );
    },
  };
}
