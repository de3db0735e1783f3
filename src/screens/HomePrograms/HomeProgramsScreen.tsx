import type {ReactNode} from 'react';
import {Button} from '@components/Button';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {Screen} from '@components/screen/Screen';
import {EmptyState} from '@components/states/EmptyState';
import {QueryView} from '@components/states/QueryView';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {homeProgramStrings as strings} from '@locales/homeProgram';
import {formatClientName, useClient} from '@modules/clients';
import {useHomePrograms} from '@modules/documents';
import type {StackScreenProps} from '@navigation/types';

export function HomeProgramsScreen({
  navigation,
  route,
}: StackScreenProps<'HomePrograms'>): ReactNode {
  const {clientId} = route.params;
  const client = useClient(clientId);
  const query = useHomePrograms(clientId);
  return (
    <Screen
      title={strings.listTitle}
      subtitle={client && formatClientName(client)}
      footer={
        <Button
          label={strings.create}
          icon="plus"
          onPress={() => navigation.navigate('HomeProgram', {clientId})}
        />
      }>
      <QueryView query={query}>
        {programs =>
          programs.length === 0 ? (
            <EmptyState
              icon="home-heart"
              title={strings.emptyTitle}
              message={strings.emptyMessage}
            />
          ) : (
            <Panel isList>
              <RowList>
                {programs.map(
                  ({id, createdAt, goalIds, timesPerWeek, minutes}) => (
                    <ListRow
                      key={id}
                      title={formatFullDate(createdAt)}
                      subtitle={joinDetails([
                        strings.goalCount(goalIds.length),
                        strings.summary(timesPerWeek, minutes),
                      ])}
                      leading={<IconTile icon="home-heart" />}
                      hasChevron
                      onPress={() =>
                        navigation.navigate('HomeProgram', {homeProgramId: id})
                      }
                    />
                  ),
                )}
              </RowList>
            </Panel>
          )
        }
      </QueryView>
    </Screen>
  );
}
