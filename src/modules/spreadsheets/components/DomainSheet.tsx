import {useState, type ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {ChoiceChips} from '@components/fields/ChoiceChips';
import {SwitchRow} from '@components/fields/SwitchRow';
import {BottomSheet} from '@components/overlays/BottomSheet';
import {clinicalTerms} from '@locales/clinicalTerms';
import {importStrings as strings} from '@locales/spreadsheets';
import {GOAL_DOMAINS, type GoalDomain} from '@modules/goals';
import type {ImportedGoal} from '../types';

interface DomainSheetProps {
  goal: ImportedGoal;
  unresolvedGoals: ImportedGoal[];
  /** `goals` is `[goal]`, or every unresolved goal with the same domain cell. */
  onChoose: (goals: ImportedGoal[], domain: GoalDomain) => void;
  onDismiss: () => void;
}

export function DomainSheet({
  goal,
  unresolvedGoals,
  onChoose,
  onDismiss,
}: DomainSheetProps): ReactNode {
  const [isForAll, setIsForAll] = useState(false);
  const isUnresolved = goal.domain === null;
  const similarGoals = unresolvedGoals.filter(
    other => other.domainText === goal.domainText,
  );
  return (
    <BottomSheet
      title={strings.chooseDomain}
      subtitle={
        isUnresolved
          ? strings.domainsMissingTitle(unresolvedGoals.length)
          : undefined
      }
      onDismiss={onDismiss}>
      <AppText numberOfLines={6}>{goal.text}</AppText>
      {isUnresolved && similarGoals.length > 1 && (
        <SwitchRow
          title={strings.useDomainForAll(similarGoals.length, goal.domainText)}
          isOn={isForAll}
          onChange={setIsForAll}
        />
      )}
      <ChoiceChips
        label={
          goal.domainText
            ? strings.domainInFile(goal.domainText)
            : strings.fields.domain
        }
        options={GOAL_DOMAINS}
        getOptionLabel={domain => clinicalTerms.domains[domain]}
        value={goal.domain}
        onChange={domain => {
          onChoose(isForAll ? similarGoals : [goal], domain);
          setIsForAll(false);
        }}
      />
    </BottomSheet>
  );
}
