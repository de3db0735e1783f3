import type {ReactNode} from 'react';
import {IconButton} from '@components/IconButton';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {formatShortDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useAppDispatch} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {ddkStrings as strings} from '@locales/ddk';
import {useDestructiveAction} from '@modules/samples';
import {formatDdkRate} from '../helpers/rate';
import {deleteDdkResult} from '../thunks';
import type {DdkResult} from '../types';

export function DdkResultRow({result}: {result: DdkResult}): ReactNode {
  const dispatch = useAppDispatch();
  const dateText = formatShortDate(result.date, useToday());
  const task = strings.tasks[result.task];
  const confirmDelete = useDestructiveAction(strings.deletePrompt, () =>
    dispatch(deleteDdkResult(result.id)),
  );

  return (
    <ListRow
      title={joinDetails([
        strings.resultTitle(task.syllables),
        formatDdkRate(result),
      ])}
      subtitle={joinDetails([
        dateText,
        strings.countInTime(result.count, task.unit, result.seconds),
      ])}
      leading={<IconTile icon="metronome" tone="pink" />}
      action={
        <IconButton
          icon="trash-can-outline"
          label={strings.deleteResult(task.syllables, dateText)}
          onPress={confirmDelete}
        />
      }
    />
  );
}
