import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Button} from '@components/Button';
import {CopyShareButtons} from '@components/CopyShareButtons';
import {formatSignature} from '@helpers/formatSignature';
import {useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {sessionStrings} from '@locales/sessions';
import {useClient} from '@modules/clients';
import {
  formatSessionText,
  isAttended,
  type SessionRecord,
} from '@modules/sessions';
import {selectSettings} from '@modules/settings';

const strings = sessionStrings.summary;

export function SummaryActions({record}: {record: SessionRecord}): ReactNode {
  const navigation = useNavigation();
  const {session} = record;
  const client = useClient(session.clientId);
  const signature = formatSignature(useAppSelector(selectSettings));
  const text = formatSessionText(record, client, signature);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  // Two rows of buttons above the keyboard would leave a small phone no room for the note.
  if (isKeyboardVisible) {
    return (
      <Button
        label={commonStrings.done}
        variant="tonal"
        isCompact
        onPress={Keyboard.dismiss}
      />
    );
  }
  return (
    <>
      <CopyShareButtons
        text={text}
        title={strings.title}
        shareLabel={strings.export}
      />
      {isAttended(session) && (
        <Button
          label={session.soapText ? strings.editSoapNote : strings.makeSoapNote}
          onPress={() =>
            navigation.navigate('SoapNote', {sessionId: session.id})
          }
        />
      )}
    </>
  );
}
