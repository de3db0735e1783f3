import {useState, type ReactNode} from 'react';
import {ExportForm, ExportResult, type BackupArchive} from '@modules/backup';

export function BackupExportScreen(): ReactNode {
  const [archive, setArchive] = useState<BackupArchive | null>(null);
  return archive ? (
    <ExportResult archive={archive} />
  ) : (
    <ExportForm onExported={setArchive} />
  );
}
