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
  /** `goals` is `[goal]`, or all of `unresolvedGoals`. */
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
      {isUnresolved && unresolvedGoals.length > 1 && (
        <SwitchRow
          title={strings.useDomainForAll(unresolvedGoals.length)}
          isOn={isForAll}
          onChange={setIsForAll}
        />
      )}
      <ChoiceChips
        label={strings.fields.domain}
        hint={goal.domainText && strings.unknownDomain(goal.domainText)}
        options={GOAL_DOMAINS}
        getOptionLabel={domain => clinicalTerms.domains[domain]}
        value={goal.domain}
        onChange={domain =>
          onChoose(isForAll ? unresolvedGoals : [goal], domain)
        }
      />
    </BottomSheet>
  );
}
