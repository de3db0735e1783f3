import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {formatFullDate, formatTimeOfDay} from '@helpers/dateFormats';
import {backupStrings} from '@locales/backup';
import {countManifestRecords} from '../helpers/recordCounts';
import type {Manifest, RecordCounts} from '../types';
import {RecordCountTable} from './RecordCountTable';

interface RestoreReviewProps {
  manifest: Manifest;
  isReplacing: boolean;
  phoneCounts?: RecordCounts;
}

const strings = backupStrings.restore;

export function RestoreReview({
  manifest,
  isReplacing,
  phoneCounts,
}: RestoreReviewProps): ReactNode {
  return (
    <>
      <Panel isList>
        <ListRow
          title={strings.verified}
          subtitle={strings.madeOn(
            formatFullDate(manifest.createdAt),
            formatTimeOfDay(manifest.createdAt),
          )}
          leading={<IconTile icon="check-decagram-outline" tone="success" />}
        />
      </Panel>
      {isReplacing && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={strings.replaceTitle}
          message={strings.replaceMessage}
        />
      )}
      <Panel title={backupStrings.inThisBackup}>
        <RecordCountTable
          backupCounts={countManifestRecords(manifest)}
          phoneCounts={isReplacing ? phoneCounts : undefined}
        />
      </Panel>
    </>
  );
}
