import type {
  Authenticator,
  DocumentPicker,
  FileSystem,
  ShareSheet,
} from '@services/types';
import type {Conditions} from '../previewConditions';
import type {Disk} from '../standIns/createMemoryDisk';
import {showDialog} from './showDialog';

export function createBrowserShareSheet(files: FileSystem): ShareSheet {
  return {
    async shareText(text) {
      await showDialog('Share sheet', text, ['Close share sheet']);
    },
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${files.temporaryDirectory}/`)) {
        throw new Error(
          `path must be inside temporaryDirectory, received ${path}`,
        );
      }
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      const answer = await showDialog('Share sheet', fileName, [
        'Save file',
        'Close share sheet',
      ]);
      if (answer === 'Save file') {
        const blob = new Blob([(await files.readBytes(path)).slice()], {
          type: mimeType,
        });
        Object.assign(document.createElement('a'), {
          href: URL.createObjectURL(blob),
          download: fileName,
        }).click();
      }
      return {isDismissed: answer !== 'Save file'};
    },
  };
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserDocumentPicker(
  disk: Disk,
  files: FileSystem,
): DocumentPicker {
  return {
    async pick() {
      const file = await chooseFile();
      if (!file) {
        return null;
      }
      const path = `${files.temporaryDirectory}/picked-${crypto.randomUUID()}`;
      await disk.write(path, new Uint8Array(await file.arrayBuffer()));
      return {
        name: file.name,
        path,
        byteCount: file.size,
        dispose: () => files.remove(path),
      };
    },
  };
}

export function createBrowserAuthenticator(
  conditions: Conditions,
): Authenticator {
  return {
    isAvailable: async () => !conditions.has('noPasscode'),
    async authenticate(promptMessage) {
      if (conditions.has('noPasscode')) {
        throw new Error('The device has no passcode');
      }
      const answer = await showDialog('Device passcode', promptMessage, [
        'Authenticate',
        'Cancel prompt',
      ]);
      return answer === 'Authenticate';
    },
  };
}
