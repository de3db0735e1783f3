import type {FileSystem} from '@services/types';

export function getAudioPath(files: FileSystem, fileName: string): string {
  return `${files.audioDirectory}/${fileName}`;
}
