import {useState, type ReactNode} from 'react';
import {Button} from '@components/Button';
import {Icon} from '@components/Icon';
import {IconButton} from '@components/IconButton';
import {ListRow} from '@components/ListRow';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {RowList} from '@components/RowList';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {countdownStrings} from '@locales/timers';
import {formatDuration} from '../helpers/duration';
import {selectTimers} from '../slice';
import {updateTimers} from '../thunks';
import {MAX_COUNTDOWN_MS, MAX_PRESET_COUNT, MIN_COUNTDOWN_MS} from '../types';
import {DurationSheet} from './DurationSheet';

const strings = countdownStrings.presets;

export function PresetsSheet({onDismiss}: {onDismiss: () => void}): ReactNode {
  const dispatch = useAppDispatch();
  const presetsMs = useAppSelector(state => selectTimers(state).presetsMs);
  // 0 while a new preset is being entered.
  const [editedMs, setEditedMs] = useState<number | null>(null);

  function replacePreset(removedMs: number, addedMs: number[]): void {
    const uniquePresets = new Set([
      ...presetsMs.filter(presetMs => presetMs !== removedMs),
      ...addedMs,
    ]);
    dispatch(
      updateTimers({
        presetsMs: [...uniquePresets].sort((first, second) => first - second),
      }),
    );
  }

  if (editedMs !== null) {
    return (
      <DurationSheet
        title={editedMs === 0 ? strings.add : strings.changeTitle}
        initialMs={editedMs}
        minMs={MIN_COUNTDOWN_MS}
        maxMs={MAX_COUNTDOWN_MS}
        onConfirm={durationMs => replacePreset(editedMs, [durationMs])}
        onDismiss={() => setEditedMs(null)}
      />
    );
  }
  return (
    <BottomSheet
      title={strings.title}
      subtitle={strings.limit(MAX_PRESET_COUNT)}
      onDismiss={onDismiss}
      footer={
        <Button
          label={strings.add}
          icon="plus"
          variant="tonal"
          isDisabled={presetsMs.length >= MAX_PRESET_COUNT}
          onPress={() => setEditedMs(0)}
        />
      }>
      <RowList>
        {presetsMs.map(presetMs => {
          const name = formatDuration(presetMs, 'name');
          return (
            <ListRow
              key={presetMs}
              title={name}
              trailing={<Icon name="pencil-outline" color="onSurfaceVariant" />}
              accessibilityLabel={strings.change(name)}
              onPress={() => setEditedMs(presetMs)}
              action={
                <IconButton
                  icon="trash-can-outline"
                  label={strings.remove(name)}
                  onPress={() => replacePreset(presetMs, [])}
                />
              }
            />
          );
        })}
      </RowList>
    </BottomSheet>
  );
}
