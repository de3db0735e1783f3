import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon} from '@components/Icon';
import {sumBy} from '@helpers/collections';
import {SERIES_TONES, TONES, type Tone} from '@styles/colors';
import {useAppTheme} from '@styles/theme';
import {radius} from '@styles/tokens';
import {getClientInitials} from '../helpers/clientName';
import type {Client} from '../types';

interface ClientAvatarProps {
  /** Undefined draws the avatar of an unassigned session. */
  client: Client | undefined;
  size?: number;
}

function getClientTone({id}: Client): Tone {
  const checksum = sumBy(Array.from(id), character => character.charCodeAt(0));
  return SERIES_TONES[checksum % SERIES_TONES.length] ?? 'primary';
}

export function ClientAvatar({
  client,
  size = 44,
}: ClientAvatarProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} =
    TONES[client ? getClientTone(client) : 'neutral'];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      {client ? (
        <AppText
          variant="heading"
          color={foreground}
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
          {getClientInitials(client)}
        </AppText>
      ) : (
        <Icon
          name="account-question-outline"
          size={size * 0.54}
          color={foreground}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
