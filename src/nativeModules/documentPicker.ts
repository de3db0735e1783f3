import {bytesToHex} from '@noble/ciphers/utils.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {DocumentPicker} from '@services/types';
import {files} from './files';
import {getRandomBytes} from './getRandomBytes';

const FILE_URL_PREFIX = 'file://';
const FILE_NAME_BYTE_COUNT = 8;

// Android providers give the same file different MIME types, so the importers check the content.
function getAllowedTypes(kind: 'spreadsheet' | 'archive'): string[] {
  return Platform.OS === 'ios' && kind === 'spreadsheet'
    ? ['public.text', types.xlsx, types.xls]
    : [types.allFiles];
}

async function pickDocument(
  allowedTypes: string[],
): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({mode: 'import', type: allowedTypes});
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** iOS returns the file URL of the app's own copy, and Android a content URI. */
function importDocument(uri: string, targetPath: string): Promise<void> {
  return uri.startsWith(FILE_URL_PREFIX) && Platform.OS === 'ios'
    ? files.moveFile(
        decodeURIComponent(uri.slice(FILE_URL_PREFIX.length)),
        targetPath,
      )
    : files.copyFile(uri, targetPath);
}

export const documentPicker: DocumentPicker = {
  async pick(kind) {
    const document = await pickDocument(getAllowedTypes(kind));
    if (!document) {
      return null;
    }
    // keepLocalCopy would write outside the directory that every launch empties.
    // The name is ASCII because zip-archive does not percent-decode paths.
    const fileName = bytesToHex(getRandomBytes(FILE_NAME_BYTE_COUNT));
    const path = `${files.temporaryDirectory}/${fileName}`;
    const dispose = (): Promise<void> => files.remove(path);
    try {
      await files.makeDirectory(files.temporaryDirectory);
      await importDocument(document.uri, path);
      return {
        name: document.name ?? fileName,
        path,
        byteCount: await files.getByteCount(path),
        dispose,
      };
    } catch (error) {
      await dispose();
      throw error;
    }
  },
};
