import {bytesToHex} from '@noble/ciphers/utils.js';
import type {Services} from '@services/types';

const NAME_BYTE_COUNT = 8;

/** Start-up deletes whatever a crash leaves here. */
export async function createTemporaryDirectory({
  files,
  getRandomBytes,
}: Services): Promise<string> {
  const name = bytesToHex(getRandomBytes(NAME_BYTE_COUNT));
  const directory = `${files.temporaryDirectory}/${name}`;
  await files.makeDirectory(directory);
  return directory;
}
