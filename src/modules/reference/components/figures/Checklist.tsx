import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {CheckboxRow} from '@components/fields/CheckboxRow';
import {Meter} from '@components/Meter';
import {Row} from '@components/Row';
import {RowList} from '@components/RowList';
import {toggleItem} from '@helpers/collections';
import {useTextExport} from '@hooks/useTextExport';
import {libraryStrings} from '@locales/library';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import type {FigureProps} from '../../types';

const strings = libraryStrings.checklist;

/** The checks belong to no client, so they last only while the page is open. */
export function Checklist({figure}: FigureProps<'checklist'>): ReactNode {
  const {copyText} = useTextExport();
  const [checkedLabels, setCheckedLabels] = useState<string[]>([]);
  const labels = figure.groups.flatMap(({items}) =>
    items.map(item => item.label),
  );
  const isEmpty = checkedLabels.length === 0;

  function copyCheckedItems(): void {
    const lines = labels
      .filter(label => checkedLabels.includes(label))
      .map(label => `- ${label}`);
    copyText(lines.join('\n'));
  }

  return (
    <>
      <View>
        <Row isSpaceBetween>
          <AppText variant="label" isTabular style={layoutStyles.shrink}>
            {strings.progress(checkedLabels.length, labels.length)}
          </AppText>
          <Button
            label={strings.clear}
            variant="text"
            isCompact
            isDisabled={isEmpty}
            onPress={() => setCheckedLabels([])}
          />
        </Row>
        <Meter valuePct={(checkedLabels.length / labels.length) * 100} />
      </View>
      {figure.groups.map(({title, items}) => (
        <View key={title} style={styles.group}>
          <AppText role="heading" variant="label" color="primary">
            {title}
          </AppText>
          <RowList>
            {items.map(({label, detail}) => (
              <CheckboxRow
                key={label}
                title={label}
                subtitle={detail}
                isChecked={checkedLabels.includes(label)}
                onToggle={() =>
                  setCheckedLabels(current => toggleItem(current, label))
                }
              />
            ))}
          </RowList>
        </View>
      ))}
      <Button
        label={strings.copy}
        icon="content-copy"
        variant="tonal"
        isDisabled={isEmpty}
        onPress={copyCheckedItems}
      />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {strings.notSaved}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  group: {marginTop: spacing.sm},
});
