import type {ReactNode} from 'react';
import {ActionSheet, type SheetAction} from '@components/overlays/ActionSheet';
import {formatShortDate} from '@helpers/dateFormats';
import {formatPct, joinDetails} from '@helpers/text';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {clinicalTerms} from '@locales/clinicalTerms';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {calculateAccuracyPct, formatTrialRatio} from '@modules/sessions';
import {countResultsByCueLevel} from '../helpers/responses';
import {useMemberActions} from '../hooks/useMemberActions';
import {selectDraft, selectMemberName, selectMemberTargets} from '../selectors';
import {switchTarget} from '../thunks/targets';
import type {SheetMember, SheetTarget, TrialResponse} from '../types';

interface MemberMenuProps {
  member: SheetMember;
  currentTarget: SheetTarget | undefined;
  targetActions: SheetAction[];
  onDismiss: () => void;
}

/** One line per cue level that has trials. */
function describeResults(
  target: SheetTarget,
  responses: TrialResponse[],
): string {
  const lines = countResultsByCueLevel(
    responses.filter(response => response.targetId === target.id),
  ).map(counts =>
    joinDetails([
      formatPct(calculateAccuracyPct(counts)),
      formatTrialRatio(counts),
      counts.cueLevel && clinicalTerms.cueLevels[counts.cueLevel],
    ]),
  );
  return (
    lines.join('\n') ||
    joinDetails([
      strings.noTrials,
      target.lastAccuracyPct !== null &&
        strings.lastResult(target.lastAccuracyPct),
    ])
  );
}

export function MemberMenu({
  member,
  currentTarget,
  targetActions,
  onDismiss,
}: MemberMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const name = useAppSelector(state => selectMemberName(state, member));
  const targets = useAppSelector(state =>
    selectMemberTargets(state, member.id),
  );
  const {responses} = useAppSelector(selectDraft);
  const memberActions = useMemberActions(member);
  const {lastSession, joinedAt} = member;
  return (
    <ActionSheet
      title={name}
      subtitle={
        lastSession?.notes
          ? `${strings.lastSession(formatShortDate(lastSession.date, joinedAt))}: ${lastSession.notes}`
          : undefined
      }
      actions={[
        ...targets.map(target => ({
          label: target.label,
          description: describeResults(target, responses),
          isSelected: target === currentTarget,
          onPress: () => dispatch(switchTarget(target)),
        })),
        ...targetActions.map((action, index) => ({
          ...action,
          hasSeparator: index === 0,
        })),
        ...memberActions.map((action, index) => ({
          ...action,
          hasSeparator: index === 0,
        })),
      ]}
      onDismiss={onDismiss}
    />
  );
}
