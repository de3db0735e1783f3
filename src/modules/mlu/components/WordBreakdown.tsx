import {Fragment, type ReactNode} from 'react';
import {Text} from 'react-native';
import {AppText, type AppTextProps} from '@components/AppText';
import {createThemedStyles} from '@styles/theme';
import {fontFamilies} from '@styles/tokens';
import type {AnalyzedWord} from '../types';

interface WordBreakdownProps extends AppTextProps {
  words: AnalyzedWord[];
  /** The clinician's count for each word, where one was overridden. */
  wordCounts?: number[];
}

/** Shows how each word was counted: "he jump+ed", with skipped words struck out. */
export function WordBreakdown({
  words,
  wordCounts,
  ...textProps
}: WordBreakdownProps): ReactNode {
  const styles = useStyles();

  function renderWord(
    {text, morphemes}: AnalyzedWord,
    index: number,
  ): ReactNode {
    const count = wordCounts?.[index] ?? morphemes.length;
    const [stem, ...suffixes] = morphemes;
    if (count === 0) {
      return <Text style={styles.skipped}>{text}</Text>;
    }
    if (count !== morphemes.length) {
      return (
        <>
          {text}
          <Text style={styles.suffix}>{`(${count})`}</Text>
        </>
      );
    }
    return suffixes.length === 0 ? (
      text
    ) : (
      <>
        {stem}
        <Text style={styles.suffix}>{`+${suffixes.join('+')}`}</Text>
      </>
    );
  }

  return (
    <AppText {...textProps}>
      {words.map((word, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {renderWord(word, index)}
        </Fragment>
      ))}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  suffix: {fontFamily: fontFamilies.bold, color: colors.primary},
  skipped: {color: colors.onSurfaceVariant, textDecorationLine: 'line-through'},
}));
