import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {RowList} from '@components/RowList';
import {Screen} from '@components/screen/Screen';
import {SectionHeading} from '@components/SectionHeading';
import {commonStrings} from '@locales/common';
import {toolsStrings as strings} from '@locales/tools';
import {useStartSession} from '@modules/dataSheet';
import {ToolTile} from '@components/ToolTile';

const MEASURE_TOOLS = [
  {route: 'FluencyCounter', icon: 'waveform', tone: 'teal', ...strings.fluency},
  {
    route: 'MluCalculator',
    icon: 'message-text-outline',
    tone: 'orange',
    ...strings.mlu,
  },
  {route: 'DdkCalculator', icon: 'metronome', tone: 'pink', ...strings.ddk},
] as const;

const WRITING_TOOLS = [
  {route: 'SoapNote', icon: 'file-document-edit-outline', ...strings.soapNote},
  {route: 'HomeProgram', icon: 'home-heart', ...strings.homeProgram},
  {route: 'GoalBank', icon: 'target', ...strings.goalBank},
] as const;

export function ToolsScreen(): ReactNode {
  const navigation = useNavigation();
  const startSession = useStartSession();
  return (
    <Screen isRoot title={commonStrings.tabs.Tools}>
      <SectionHeading title={strings.measure} isFlush />
      <Row gap="md" isWrapping style={styles.grid}>
        <ToolTile
          {...strings.dataSheet}
          icon="clipboard-check-outline"
          tone="primary"
          onPress={() => startSession({clientIds: []})}
        />
        {MEASURE_TOOLS.map(({route, ...tileProps}) => (
          <ToolTile
            key={route}
            {...tileProps}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Row>
      <SectionHeading title={strings.write} />
      <Panel isList>
        <RowList>
          {WRITING_TOOLS.map(({route, icon, title, description}) => (
            <ListRow
              key={route}
              title={title}
              subtitle={description}
              leading={<IconTile icon={icon} />}
              hasChevron
              accessibilityLabel={title}
              touchableProps={{accessibilityHint: description}}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowList>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
});
