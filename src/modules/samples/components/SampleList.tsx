import {Fragment, type ReactNode} from 'react';
import {Button} from '@components/Button';
import type {IconName} from '@components/Icon';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {SectionHeading} from '@components/SectionHeading';
import {EmptyState} from '@components/states/EmptyState';
import {sampleStrings} from '@locales/samples';
import type {SampleDraft} from '../types';
import {DraftBanner} from './DraftBanner';

interface SampleListProps<Sample> {
  /** Oldest first; the list shows the newest first. */
  samples: readonly Sample[];
  /** The client's unfinished sample, which replaces the add button. */
  draft: SampleDraft | undefined;
  icon: IconName;
  strings: Record<'add' | 'emptyTitle' | 'emptyMessage', string>;
  /** Further buttons beside the heading. */
  actions?: ReactNode;
  renderRow: (sample: Sample) => ReactNode;
  onOpenDraft: () => void;
}

/** The content of a client's Fluency or MLU tab. */
export function SampleList<Sample extends {id: string}>({
  samples,
  draft,
  icon,
  strings,
  actions,
  renderRow,
  onOpenDraft,
}: SampleListProps<Sample>): ReactNode {
  const banner = draft && <DraftBanner draft={draft} onResume={onOpenDraft} />;
  if (samples.length === 0) {
    return (
      <>
        {banner}
        <EmptyState
          icon={icon}
          title={strings.emptyTitle}
          message={strings.emptyMessage}>
          {!draft && (
            <Button label={strings.add} icon="plus" onPress={onOpenDraft} />
          )}
        </EmptyState>
      </>
    );
  }
  return (
    <>
      {banner ?? (
        <Button label={strings.add} icon="plus" onPress={onOpenDraft} />
      )}
      <SectionHeading title={sampleStrings.listTitle} trailing={actions} />
      <Panel isList>
        <RowList>
          {[...samples].reverse().map(sample => (
            <Fragment key={sample.id}>{renderRow(sample)}</Fragment>
          ))}
        </RowList>
      </Panel>
    </>
  );
}
