import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {formatMinutes} from '@helpers/dateFormats';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {ClientAvatar, useClient} from '@modules/clients';
import {getPresentSeconds} from '../helpers/createSessionRecords';
import {selectMemberName} from '../selectors';
import {rejoinSheet} from '../thunks/members';
import type {SheetMember} from '../types';

export function DepartedMemberRow({member}: {member: SheetMember}): ReactNode {
  const dispatch = useAppDispatch();
  const client = useClient(member.clientId);
  const name = useAppSelector(state => selectMemberName(state, member));
  return (
    <Panel isList>
      <ListRow
        title={name}
        subtitle={strings.leftAfter(
          formatMinutes(getPresentSeconds(member, 0)),
        )}
        leading={<ClientAvatar client={client} />}
        action={
          <Button
            label={strings.rejoin}
            accessibilityLabel={strings.rejoinMember(name)}
            variant="tonal"
            isCompact
            onPress={() => dispatch(rejoinSheet(member))}
          />
        }
      />
    </Panel>
  );
}
