import {memo, useState, type ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Icon} from '@components/Icon';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {useAppSelector} from '@hooks/useStore';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {ClientAvatar, useClient} from '@modules/clients';
import {layoutStyles} from '@styles/layoutStyles';
import {useTargetActions} from '../hooks/useTargetActions';
import {selectMemberName, selectMemberTargets} from '../selectors';
import type {SheetMember} from '../types';
import {AddTargetSheet} from './AddTargetSheet';
import {cardStyles} from './cardStyles';
import {MemberMenu} from './MemberMenu';
import {TallyPad} from './TallyPad';
import {TargetHeading} from './TargetHeading';

/** A group member's current target. The heading switches it in place. */
export const MemberCard = memo(function MemberCardView({
  member,
}: {
  member: SheetMember;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const client = useClient(member.clientId);
  const name = useAppSelector(state => selectMemberName(state, member));
  const targets = useAppSelector(state =>
    selectMemberTargets(state, member.id),
  );
  const target =
    targets.find(({id}) => id === member.currentTargetId) ?? targets[0];
  const {actions: targetActions, openedSheet} = useTargetActions(target);
  const [sheetName, setSheetName] = useState<'menu' | 'addTarget' | null>(null);
  const lastAccuracyPct = target?.lastAccuracyPct ?? null;

  const heading = (
    <TargetHeading
      title={name}
      titleDetail={
        lastAccuracyPct === null
          ? undefined
          : strings.lastResult(lastAccuracyPct)
      }
      subtitle={target?.label ?? strings.addTarget}
      icon="unfold-more-horizontal"
      leading={!isNarrow && <ClientAvatar client={client} />}
      accessibilityLabel={strings.switchTarget(name)}
      onPress={() => setSheetName('menu')}
    />
  );

  return (
    <Panel style={cardStyles.card}>
      {client?.precautions ? (
        <Row gap="xs">
          <Icon name="alert-outline" size={14} color="warning" />
          <AppText
            variant="captionStrong"
            color="warning"
            style={layoutStyles.fill}>
            {client.precautions}
          </AppText>
        </Row>
      ) : null}
      {target ? (
        <TallyPad
          target={target}
          targetName={`${target.label}, ${name}`}
          heading={heading}
        />
      ) : (
        heading
      )}
      {sheetName === 'menu' && (
        <MemberMenu
          member={member}
          currentTarget={target}
          targetActions={[
            {
              label: strings.addTarget,
              icon: 'plus',
              onPress: () => setSheetName('addTarget'),
            },
            ...targetActions,
          ]}
          onDismiss={() => setSheetName(null)}
        />
      )}
      {sheetName === 'addTarget' && (
        <AddTargetSheet member={member} onDismiss={() => setSheetName(null)} />
      )}
      {openedSheet}
    </Panel>
  );
});
