import type {ReactNode} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {Button} from '@components/Button';
import {SectionHeading} from '@components/SectionHeading';
import {useAppSelector} from '@hooks/useStore';
import {sessionFormStrings as strings} from '@locales/sessionForm';
import {selectClientGoals} from '@modules/goals';
import {BLANK_TARGET} from '../../helpers/sessionFormValues';
import {TargetFields} from './TargetFields';
import type {SessionFormMethods} from './types';

export function TargetList({form}: {form: SessionFormMethods}): ReactNode {
  const {control} = form;
  const clientId = useWatch({control, name: 'clientId'});
  const goals = useAppSelector(state => selectClientGoals(state, clientId));
  const {fields, append, remove} = useFieldArray({control, name: 'targets'});
  return (
    <>
      <SectionHeading title={strings.targets} subtitle={strings.targetsHint} />
      {fields.map(({id}, index) => (
        <TargetFields
          key={id}
          form={form}
          index={index}
          goals={goals}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        label={strings.addTarget}
        icon="plus"
        variant="tonal"
        onPress={() => append(BLANK_TARGET, {shouldFocus: false})}
      />
    </>
  );
}
