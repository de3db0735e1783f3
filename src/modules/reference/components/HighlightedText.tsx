import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {AppText, type AppTextProps} from '@components/AppText';
import {createThemedStyles} from '@styles/theme';
import {fontFamilies} from '@styles/tokens';
import type {TextSegment} from '../types';

interface HighlightedTextProps extends AppTextProps {
  segments: TextSegment[];
}

export function HighlightedText({
  segments,
  ...textProps
}: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {segments.map(({text, isMatch}, index) =>
        isMatch ? (
          <Text key={index} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {
    fontFamily: fontFamilies.semibold,
    color: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
