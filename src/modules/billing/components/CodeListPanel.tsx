import type {ReactNode} from 'react';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {useToday} from '@hooks/useToday';
import {getBillingCode} from '../catalog';
import {getListBadge} from '../helpers/describeCode';
import {CodeRow} from './CodeRow';

interface CodeListPanelProps {
  title: string;
  /** Nothing is shown without codes. */
  codes: string[] | undefined;
}

export function CodeListPanel({title, codes}: CodeListPanelProps): ReactNode {
  const today = useToday();
  return (
    codes && (
      <Panel title={title} isList>
        <RowList>
          {codes.map(getBillingCode).map(entry => (
            <CodeRow
              key={entry.code}
              entry={entry}
              badge={getListBadge(entry, today)}
            />
          ))}
        </RowList>
      </Panel>
    )
  );
}
