import {pathToFileURL} from 'node:url';
import {pick} from '@react-native-documents/picker';
import {documentPicker} from '@nativeModules/documentPicker';
import {files} from '@nativeModules/files';
import {CachesDirectoryPath, copyFile} from './support/fakeReactNativeFs';
import {setPlatform} from './support/setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeReactNativeFs'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  types: {allFiles: 'all', xls: 'xls', xlsx: 'xlsx'},
}));

const inboxPath = `${CachesDirectoryPath}/Élèves 2027.csv`;
const contentUri = 'content://documents/1';

async function pickOnIos() {
  await files.makeDirectory(CachesDirectoryPath);
  await files.writeText(inboxPath, 'name');
  (pick as jest.Mock).mockResolvedValue([
    {uri: pathToFileURL(inboxPath).href, name: 'Élèves 2027.csv'},
  ]);
  return (await documentPicker.pick('spreadsheet'))!;
}

it('moves the iOS copy into the temporary directory under an ASCII name', async () => {
  const document = await pickOnIos();

  expect(document).toMatchObject({name: 'Élèves 2027.csv', byteCount: 4});
  expect(document.path.replace(files.temporaryDirectory, '')).toMatch(
    /^\/\w+$/,
  );
  expect(await files.exists(inboxPath)).toBe(false);
});

it('deletes the copy on dispose', async () => {
  const document = await pickOnIos();

  await document.dispose();

  expect(await files.listDirectory(files.temporaryDirectory)).toEqual([]);
});

it('copies an Android content URI', async () => {
  setPlatform('android');
  (pick as jest.Mock).mockResolvedValue([{uri: contentUri, name: 'a.zip'}]);
  copyFile.mockImplementationOnce((_uri, path) =>
    files.writeText(String(path), 'zip'),
  );

  const document = await documentPicker.pick('archive');

  expect(copyFile).toHaveBeenLastCalledWith(contentUri, document?.path);
  expect(document?.byteCount).toBe(3);
});

it('leaves no partial copy when copying fails', async () => {
  setPlatform('android');
  (pick as jest.Mock).mockResolvedValue([{uri: contentUri, name: 'a.zip'}]);
  copyFile.mockImplementationOnce(async (_uri, path) => {
    await files.writeText(String(path), 'z');
    throw new Error('ENOSPC');
  });

  await expect(documentPicker.pick('archive')).rejects.toThrow('ENOSPC');
  expect(await files.listDirectory(files.temporaryDirectory)).toEqual([]);
});

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pick('archive')).toBeNull();
});

it('rejects for any other picker error', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(documentPicker.pick('archive')).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
