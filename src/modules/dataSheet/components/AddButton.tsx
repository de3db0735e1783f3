import {useState, type ReactNode} from 'react';
import {IconButton} from '@components/IconButton';
import {ActionSheet, type SheetAction} from '@components/overlays/ActionSheet';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {ClientPickerSheet, MAX_GROUP_SIZE, type Client} from '@modules/clients';
import {shallowEqual} from 'react-redux';
import {
  selectMemberName,
  selectSheetClientIds,
  selectSheetMembers,
} from '../selectors';
import {addClientToSheet, assignMember} from '../thunks/members';
import type {SheetMember} from '../types';
import {AddTargetSheet} from './AddTargetSheet';

/** Adds a target or a client. A blank sheet is assigned its client here. */
export function AddButton(): ReactNode {
  const dispatch = useAppDispatch();
  const members = useAppSelector(selectSheetMembers);
  const names = useAppSelector(
    state => members.map(member => selectMemberName(state, member)),
    shallowEqual,
  );
  const clientIds = useAppSelector(selectSheetClientIds);
  const [openedSheet, setOpenedSheet] = useState<
    'menu' | 'client' | SheetMember | null
  >(null);
  const unassignedMember = members.find(member => member.clientId === null);
  const clientLabel = unassignedMember
    ? strings.assignClient
    : strings.addClient;
  const closeSheet = (): void => setOpenedSheet(null);

  const addClientAction = useAsyncAction(({id}: Client) =>
    dispatch(
      unassignedMember
        ? assignMember(unassignedMember.id, id)
        : addClientToSheet(id),
    ),
  );
  const targetActions = members.map((member, index): SheetAction => ({
    label:
      members.length > 1
        ? strings.addTargetFor(names[index] ?? '')
        : strings.addTarget,
    icon: 'target',
    onPress: () => setOpenedSheet(member),
  }));

  return (
    <>
      <IconButton
        icon="plus"
        label={strings.addMenu}
        variant="tonal"
        onPress={() => setOpenedSheet('menu')}
      />
      {openedSheet === 'menu' && (
        <ActionSheet
          title={strings.addMenuTitle}
          actions={[
            ...targetActions,
            members.length < MAX_GROUP_SIZE && {
              label: clientLabel,
              description: unassignedMember ? undefined : strings.addClientHint,
              icon: 'account-plus-outline',
              onPress: () => setOpenedSheet('client'),
            },
          ]}
          onDismiss={closeSheet}
        />
      )}
      {openedSheet === 'client' && (
        <ClientPickerSheet
          title={clientLabel}
          excludedClientIds={clientIds}
          onPick={addClientAction.run}
          onDismiss={closeSheet}
        />
      )}
      {typeof openedSheet === 'object' && openedSheet && (
        <AddTargetSheet member={openedSheet} onDismiss={closeSheet} />
      )}
    </>
  );
}
