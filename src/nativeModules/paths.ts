import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';

/** Relative to `DocumentDirectoryPath`, which is also nitro-sqlite's base directory. */
export const DATA_DIRECTORY_NAME = 'private';
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;
export const AUDIO_DIRECTORY = `${DATA_DIRECTORY}/audio`;
// react-native-share's Android FileProvider serves only the cache directory.
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

/** The message omits `path`, because a file name can contain a client's name. */
export function assertInsideDirectory(path: string, directory: string): void {
  if (!path.startsWith(`${directory}/`) || path.split('/').includes('..')) {
    throw new RangeError(`path must be inside ${directory}`);
  }
}
