import {files} from '@nativeModules/files';
import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from './support/fakeReactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);

const firstPath = `${files.temporaryDirectory}/first`;
const secondPath = `${files.temporaryDirectory}/second`;

beforeEach(() => files.makeDirectory(files.temporaryDirectory));

it('keeps temporary files where the Android share provider can serve them', () => {
  expect(files.temporaryDirectory.startsWith(`${CachesDirectoryPath}/`)).toBe(
    true,
  );
});

it('excludes the audio directory from iCloud backup', async () => {
  await files.makeDirectory(files.audioDirectory);

  expect(mkdir).toHaveBeenLastCalledWith(files.audioDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('round-trips text outside ASCII', async () => {
  await files.writeText(firstPath, 'Zoë /ʃ/ 🙂');

  expect(await files.readText(firstPath)).toBe('Zoë /ʃ/ 🙂');
});

it('reads bytes that are not valid UTF-8', async () => {
  await writeFile(firstPath, 'fffe00e9', 'hex');

  expect([...(await files.readBytes(firstPath))]).toEqual([255, 254, 0, 233]);
});

it('reports the size and SHA-256 digest of a file', async () => {
  await files.writeText(firstPath, 'abc');

  expect(await files.getByteCount(firstPath)).toBe(3);
  expect(await files.getSha256(firstPath)).toMatch(/^ba7816bf8f01cfea/);
});

it.each(['copyFile', 'moveFile'] as const)(
  '%s refuses to replace an existing file',
  async method => {
    await files.writeText(firstPath, 'first');
    await files.writeText(secondPath, 'second');

    await expect(files[method](firstPath, secondPath)).rejects.toThrow(
      'EEXIST',
    );
    expect(await files.readText(secondPath)).toBe('second');
  },
);

it('removes a missing path without an error', async () => {
  await expect(files.remove(firstPath)).resolves.toBeUndefined();
});
