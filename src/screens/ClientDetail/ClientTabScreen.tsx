import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {IconButton} from '@components/IconButton';
import {Screen, type ScreenProps} from '@components/screen/Screen';
import {joinDetails} from '@helpers/text';
import {useToday} from '@hooks/useToday';
import {clientStrings} from '@locales/clients';
import {clinicalTerms} from '@locales/clinicalTerms';
import {
  describeClient,
  formatClientName,
  useClient,
  type Client,
} from '@modules/clients';
import {spacing} from '@styles/tokens';
import {ClientIdentity} from './ClientIdentity';
import {ClientMenu} from './ClientMenu';
import {ClientProfileSheet} from './ClientProfileSheet';
import {PrecautionsNotice} from './PrecautionsNotice';

/** Below this window height ÷ font scale, the identity moves into the header bar. */
const MIN_FULL_HEADER_HEIGHT = 640;

interface ClientTabScreenProps extends Pick<ScreenProps, 'layout' | 'footer'> {
  clientId: string;
  children: (client: Client) => ReactNode;
}

/** The frame of each client tab: the client's identity above the tab's content. */
export function ClientTabScreen({
  clientId,
  layout = 'scroll',
  footer,
  children,
}: ClientTabScreenProps): ReactNode {
  const navigation = useNavigation();
  const client = useClient(clientId);
  const today = useToday();
  const {height, fontScale} = useWindowDimensions();
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  if (!client) {
    return null;
  }

  const isCompact = height / fontScale < MIN_FULL_HEADER_HEIGHT;
  // Where there is room, the identity and precautions do not scroll with the content.
  const isPinnedAboveScroll = layout === 'scroll' && !isCompact;
  const details = joinDetails([
    describeClient(client, today),
    client.status === 'discharged'
      ? clientStrings.statuses.discharged
      : client.setting && clinicalTerms.settings[client.setting],
  ]);
  const openProfile = (): void => setIsProfileOpen(true);

  return (
    <Screen
      layout={isPinnedAboveScroll ? 'fixed' : layout}
      footer={footer}
      {...(isCompact && {title: formatClientName(client), subtitle: details})}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={clientStrings.detail.editClient}
            onPress={() => navigation.navigate('ClientEdit', {clientId})}
          />
          <ClientMenu client={client} onOpenProfile={openProfile} />
        </>
      }>
      {!isCompact && <ClientIdentity client={client} details={details} />}
      {client.precautions !== '' && (
        <PrecautionsNotice
          precautions={client.precautions}
          numberOfLines={isCompact && layout === 'fixed' ? 1 : 2}
          onPress={openProfile}
        />
      )}
      {isPinnedAboveScroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}>
          {children(client)}
        </ScrollView>
      ) : (
        children(client)
      )}
      {isProfileOpen && (
        <ClientProfileSheet
          client={client}
          onDismiss={() => setIsProfileOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroll: {marginHorizontal: -spacing.lg, marginTop: -spacing.xs},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
});
