import {useRef, type ReactNode} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {TextField} from '@components/fields/TextField';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {ddkStrings as strings} from '@locales/ddk';
import {layoutStyles} from '@styles/layoutStyles';
import {EMPTY_MEASUREMENT, parseDraftField} from '../helpers/draft';
import type {TapCounter} from '../hooks/useTapCounter';
import type {DdkDraft} from '../types';
import {TapPad} from './TapPad';

interface MeasurementPanelProps {
  draft: DdkDraft;
  tapCounter: TapCounter;
  onChange: (changes: Partial<DdkDraft>) => void;
}

/** The count and the time, typed or filled in by tapping. */
export function MeasurementPanel({
  draft,
  tapCounter,
  onChange,
}: MeasurementPanelProps): ReactNode {
  const secondsInput = useRef<TextInput>(null);
  const {isRunning} = tapCounter.stopwatch;
  const fieldProps = {
    selectTextOnFocus: true,
    style: styles.field,
  };
  return (
    <Panel>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {strings.instructions(strings.tasks[draft.task].unit)}
      </AppText>
      {/* The pad covers the position of the start button, so the finger need not move. */}
      {isRunning ? (
        <TapPad draft={draft} tapCounter={tapCounter} />
      ) : (
        <Row gap="md" isWrapping style={styles.fields}>
          <TextField
            {...fieldProps}
            label={strings.tasks[draft.task].countLabel}
            value={draft.countText}
            inputMode="numeric"
            returnKeyType="next"
            submitBehavior="submit"
            errorMessage={parseDraftField(draft, 'countText').errorMessage}
            onChangeText={countText => onChange({countText})}
            onSubmitEditing={() => secondsInput.current?.focus()}
          />
          <TextField
            {...fieldProps}
            ref={secondsInput}
            label={strings.seconds}
            value={draft.secondsText}
            inputMode="decimal"
            returnKeyType="done"
            errorMessage={parseDraftField(draft, 'secondsText').errorMessage}
            onChangeText={secondsText => onChange({secondsText})}
          />
        </Row>
      )}
      {isRunning ? (
        <Button
          label={strings.tapping.undo}
          icon="undo"
          variant="text"
          isCompact
          isDisabled={!draft.countText}
          onPress={tapCounter.removeTap}
        />
      ) : (
        <Row>
          <Button
            label={strings.tapping.start}
            icon="play"
            variant="tonal"
            onPress={tapCounter.start}
            style={layoutStyles.fill}
          />
          <IconButton
            icon="eraser"
            label={strings.clear}
            variant="subtle"
            isLarge
            isDisabled={!draft.countText && !draft.secondsText}
            onPress={() => onChange(EMPTY_MEASUREMENT)}
          />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexBasis: 120},
});
