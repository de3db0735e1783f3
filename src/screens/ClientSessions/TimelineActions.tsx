import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {Row} from '@components/Row';
import {joinDetails} from '@helpers/text';
import {sessionStrings} from '@locales/sessions';
import {formatClientName, type Client} from '@modules/clients';
import {MissedSessionSheet} from '@modules/sessions';
import {spacing} from '@styles/tokens';

const strings = sessionStrings.timeline;

export function TimelineActions({client}: {client: Client}): ReactNode {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row isWrapping style={styles.row}>
      <Button
        label={strings.pastSession}
        accessibilityLabel={strings.logPast}
        icon="plus"
        variant="surface"
        isCompact
        onPress={() =>
          navigation.navigate('SessionEdit', {clientId: client.id})
        }
        style={styles.button}
      />
      <Button
        label={strings.logMissed}
        icon="calendar-remove-outline"
        variant="surface"
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <MissedSessionSheet
          clientIds={[client.id]}
          subtitle={joinDetails([formatClientName(client), strings.today])}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 0, marginBottom: spacing.sm},
  button: {flexGrow: 1},
});
