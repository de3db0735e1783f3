import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/Button';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {joinDetails} from '@helpers/text';
import {useAppSelector} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {dataSheetStrings as strings} from '@locales/dataSheet';
import {spacing} from '@styles/tokens';
import {formatSheetStart} from '../helpers/formatSheetStart';
import {selectOpenSheet, selectSheetTitle} from '../selectors';

/** Renders nothing unless a sheet is open. */
export function ResumeSessionPanel(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const sheet = useAppSelector(selectOpenSheet);
  const title = useAppSelector(selectSheetTitle);
  if (sheet === null) {
    return null;
  }
  return (
    <Panel isList style={styles.panel}>
      <ListRow
        title={title}
        subtitle={joinDetails([
          sheet.stopwatch.isRunning ? strings.inProgress : strings.paused,
          formatSheetStart(sheet, today),
        ])}
        leading={<IconTile icon="clipboard-text-clock-outline" />}
      />
      <Button
        label={strings.resume}
        icon="play"
        onPress={() => navigation.navigate('DataSheet', undefined, {pop: true})}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingBottom: spacing.lg},
});
