import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Row} from '@components/Row';
import {libraryStrings} from '@locales/library';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {usePanelMetrics} from '../../hooks/usePanelMetrics';
import type {FigureProps, IpaSound} from '../../types';

const strings = libraryStrings.ipa;
/** The content width of a panel on a 320-wide phone. Larger text scrolls sideways. */
const MIN_GRID_WIDTH = 256;
const ROW_NAME_WIDTH = 70;

function describeSound(
  {symbol, word, isVoiceless}: IpaSound,
  rowName: string,
  columnName = '',
): string {
  const voicing = isVoiceless ? strings.voiceless : strings.voiced;
  const features = `${voicing} ${rowName} ${columnName}`.toLowerCase();
  return strings.describeSound(symbol, word, features);
}

export function IpaGrid({
  figure: {columns, rows},
}: FigureProps<'ipaGrid'>): ReactNode {
  const styles = useStyles();
  const {contentWidth, fontScale} = usePanelMetrics();
  const rowNameStyle = {width: ROW_NAME_WIDTH * fontScale};
  const hasVoicelessSounds = rows.some(row =>
    row.cells.flat().some(sound => sound.isVoiceless),
  );
  const minWidth = MIN_GRID_WIDTH * fontScale;

  const grid = (
    <View style={{minWidth}}>
      <View aria-hidden style={styles.header}>
        <View style={rowNameStyle} />
        {columns.map(({shortName}) => (
          <AppText
            key={shortName}
            variant="captionStrong"
            color="onSurfaceVariant"
            isCentered
            style={layoutStyles.fill}>
            {shortName}
          </AppText>
        ))}
      </View>
      {rows.map(({name, cells}) => (
        <View key={name} style={styles.row}>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            style={[styles.rowName, rowNameStyle]}>
            {name}
          </AppText>
          {cells.map((sounds, index) => (
            <View key={columns[index]?.name} style={styles.cell}>
              {sounds.map(sound => (
                <View
                  key={sound.symbol}
                  accessible
                  role="img"
                  aria-label={describeSound(sound, name, columns[index]?.name)}
                  style={[styles.sound, sound.isVoiceless && styles.voiceless]}>
                  <AppText variant="heading">{sound.symbol}</AppText>
                  <AppText variant="caption" color="onSurfaceVariant">
                    {sound.word}
                  </AppText>
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );

  return (
    <>
      {minWidth > contentWidth ? (
        <ScrollView horizontal>{grid}</ScrollView>
      ) : (
        grid
      )}
      {hasVoicelessSounds && (
        <Row aria-hidden isWrapping>
          <View style={[styles.sound, styles.voiceless, styles.swatch]} />
          <AppText variant="caption">{strings.voiceless}</AppText>
          <View style={[styles.sound, styles.swatch]} />
          <AppText variant="caption">{strings.voiced}</AppText>
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {flexDirection: 'row', paddingBottom: spacing.sm},
  row: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  rowName: {alignSelf: 'center'},
  cell: {
    flex: 1,
    gap: spacing.xxs,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
  },
  sound: {
    alignItems: 'center',
    paddingBottom: spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.badge,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  voiceless: {borderColor: colors.outline, backgroundColor: colors.surface},
  swatch: {width: spacing.lg, height: spacing.lg},
}));
