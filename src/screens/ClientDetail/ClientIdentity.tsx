import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {ClientAvatar, formatClientName, type Client} from '@modules/clients';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';

interface ClientIdentityProps {
  client: Client;
  details: string;
}

export function ClientIdentity({
  client,
  details,
}: ClientIdentityProps): ReactNode {
  return (
    <Row gap="md" style={styles.identity}>
      <ClientAvatar client={client} size={56} />
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {formatClientName(client)}
        </AppText>
        {details !== '' && (
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={2}>
            {details}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: {marginTop: -spacing.xs},
});
