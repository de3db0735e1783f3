import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {Touchable} from '@components/Touchable';
import {ddkStrings as strings} from '@locales/ddk';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import {DDK_TASKS, type DdkTask} from '../types';

interface TaskSelectorProps {
  task: DdkTask;
  onChange: (task: DdkTask) => void;
}

export function TaskSelector({task, onChange}: TaskSelectorProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={strings.task} isWrapping>
      {DDK_TASKS.map(option => {
        const {kind, syllables} = strings.tasks[option];
        const isSelected = option === task;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${kind} ${syllables}`}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.option, isSelected && styles.selectedOption]}>
            <AppText
              variant="heading"
              color={isSelected ? 'inverseOnSurface' : 'onSurface'}>
              {syllables}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'inverseOnSurface' : 'onSurfaceVariant'}>
              {kind}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  selectedOption: {backgroundColor: colors.inverseSurface},
}));
