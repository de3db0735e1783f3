import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import type {FigureProps} from '../../types';

export function WordList({figure}: FigureProps<'wordList'>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="list" isWrapping>
      {figure.words.map(word => (
        <View key={word} role="listitem" style={styles.word}>
          <AppText variant="rowTitle" color="pink" isCentered>
            {word}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  word: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.pinkContainer,
  },
}));
