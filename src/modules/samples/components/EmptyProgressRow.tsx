import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import type {IconName} from '@components/Icon';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {sampleStrings as strings} from '@locales/samples';
import type {Tone} from '@styles/colors';

interface EmptyProgressRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Shown unless `hasEarlierSamples`. */
  emptyMessage: string;
  hasEarlierSamples: boolean;
  onTakeSample: () => void;
}

/** Stands in for a progress chart that has no points. */
export function EmptyProgressRow({
  icon,
  tone,
  title,
  emptyMessage,
  hasEarlierSamples,
  onTakeSample,
}: EmptyProgressRowProps): ReactNode {
  return (
    <Panel isList>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={hasEarlierSamples ? strings.noneInRange : emptyMessage}
        action={
          <Button
            label={strings.takeOne}
            accessibilityLabel={`${strings.takeOne}, ${title}`}
            variant="text"
            isCompact
            onPress={onTakeSample}
          />
        }
      />
    </Panel>
  );
}
