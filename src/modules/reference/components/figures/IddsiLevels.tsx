import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {ListRow} from '@components/ListRow';
import {RowList} from '@components/RowList';
import {libraryStrings} from '@locales/library';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes} from '@styles/tokens';
import type {FigureProps} from '../../types';

export function IddsiLevels({figure}: FigureProps<'iddsi'>): ReactNode {
  const styles = useStyles();
  return (
    <RowList>
      {figure.levels.map(
        ({level, name, description, colorName, color, numeralColor}) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            leading={
              <View
                accessible
                role="img"
                aria-label={libraryStrings.iddsiLevel(level, colorName)}
                style={[styles.swatch, {backgroundColor: color}]}>
                <AppText variant="title" style={{color: numeralColor}}>
                  {level}
                </AppText>
              </View>
            }
          />
        ),
      )}
    </RowList>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The border keeps the white and black levels visible in both themes.
  swatch: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
  },
}));
