import {
  listContents,
  unzipWithPassword,
  zipWithPassword,
} from 'react-native-zip-archive';
import {archiver} from '@nativeModules/archiver';
import {files} from '@nativeModules/files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);
jest.mock('react-native-zip-archive', () => ({
  EncryptionMethods: jest.requireActual('react-native-zip-archive')
    .EncryptionMethods,
  listContents: jest.fn(),
  unzipWithPassword: jest.fn(),
  zipWithPassword: jest.fn(),
}));

const archivePath = `${files.temporaryDirectory}/backup.zip`;
const decomposedPassword = 'cafe\u0301';
const composedPassword = 'caf\u00e9';

it('encrypts with AES-256 and the NFC form of the password', async () => {
  await archiver.create('/source', archivePath, decomposedPassword);

  expect(zipWithPassword).toHaveBeenLastCalledWith(
    '/source',
    archivePath,
    composedPassword,
    'AES-256',
  );
});

it('extracts with the NFC form of the password', async () => {
  await archiver.extract(archivePath, '/output', decomposedPassword);

  expect(unzipWithPassword).toHaveBeenLastCalledWith(
    archivePath,
    '/output',
    composedPassword,
  );
});

it('removes an existing archive, which Android would add to', async () => {
  await files.makeDirectory(files.temporaryDirectory);
  await files.writeText(archivePath, 'old');

  await archiver.create('/source', archivePath, 'password');

  expect(await files.exists(archivePath)).toBe(false);
});

it('lists the uncompressed size of each entry', async () => {
  jest.mocked(listContents).mockResolvedValue([
    {
      path: 'a',
      size: 900,
      compressedSize: 40,
      isDirectory: false,
      isEncrypted: true,
    },
  ]);

  expect(await archiver.listEntries(archivePath)).toEqual([
    {path: 'a', uncompressedByteCount: 900, isDirectory: false},
  ]);
});
