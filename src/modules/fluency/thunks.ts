import type {AppThunk} from '@store/types';

/** Deletes every audio file that no row refers to. */
export function deleteOrphanedAudio(): AppThunk {
  return async (_dispatch, _getState, {database, services: {files}}) => {
    const fileNames = await files.listDirectory(files.audioDirectory);
    const rows = await database.execute<{audioUri: string}>(
      'SELECT audioUri FROM fluency_samples WHERE audioUri IS NOT NULL',
    );
    const referencedNames = new Set(rows.map(row => row.audioUri));
    for (const fileName of fileNames.filter(
      name => !referencedNames.has(name),
    )) {
      await files.remove(`${files.audioDirectory}/${fileName}`);
    }
  };
}
