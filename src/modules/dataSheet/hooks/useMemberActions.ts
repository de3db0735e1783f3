import {useConfirmation} from '@components/feedback/FeedbackContext';
import type {SheetAction} from '@components/overlays/ActionSheet';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {selectMemberHasData, selectMemberName} from '../selectors';
import {leaveSheet, markMemberAbsent, removeMember} from '../thunks/members';
import type {SheetMember} from '../types';

/** The ways in which a member can come off a group's sheet. */
export function useMemberActions(member: SheetMember): SheetAction[] {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const name = useAppSelector(state => selectMemberName(state, member));
  const hasData = useAppSelector(state => selectMemberHasData(state, member));

  const removeAction = useAsyncAction(async (isAbsent: boolean) => {
    if (
      !hasData ||
      (await requestConfirmation({
        ...strings.removeMemberPrompt(name),
        isDestructive: true,
      }))
    ) {
      await dispatch(
        isAbsent ? markMemberAbsent(member) : removeMember(member.id),
      );
    }
  });

  return [
    {
      label: strings.leave,
      description: strings.leaveHint,
      icon: 'exit-run',
      onPress: () => dispatch(leaveSheet(member.id)),
    },
    {
      label: strings.markAbsent,
      description: strings.markAbsentHint,
      icon: 'account-off-outline',
      onPress: () => removeAction.run(true),
    },
    {
      label: strings.removeMember,
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: () => removeAction.run(false),
    },
  ];
}
