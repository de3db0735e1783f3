import Share from 'react-native-share';
import type {ShareSheet} from '@services/types';
import {assertInsideDirectory, TEMPORARY_DIRECTORY} from './paths';

function toFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const share: ShareSheet = {
  async shareText(text, title) {
    await Share.open({
      message: text,
      title,
      subject: title,
      failOnCancel: false,
    });
  },
  async shareFile(path, mimeType) {
    // On Android, any other path is shared as a null URI without an error.
    assertInsideDirectory(path, TEMPORARY_DIRECTORY);
    const {success} = await Share.open({
      url: toFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
    return {isDismissed: !success};
  },
};
