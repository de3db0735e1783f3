import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {RowList} from '@components/RowList';
import {SectionHeading} from '@components/SectionHeading';
import {QueryView} from '@components/states/QueryView';
import {libraryStrings as strings} from '@locales/library';
import {
  CATEGORY_ICONS,
  REFERENCE_CATEGORIES,
  TopicRow,
  useReferenceContent,
} from '@modules/reference';
import {ToolTile} from '@screens/Tools/ToolTile';
import {spacing} from '@styles/tokens';

export const LibraryIndex = memo(function LibraryIndexContent(): ReactNode {
  const navigation = useNavigation();
  const content = useReferenceContent();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <Row gap="md" isWrapping style={styles.grid}>
        {REFERENCE_CATEGORIES.map(categoryId => (
          <ToolTile
            key={categoryId}
            {...strings.categories[categoryId]}
            {...CATEGORY_ICONS[categoryId]}
            onPress={() => navigation.navigate('LibraryCategory', {categoryId})}
          />
        ))}
        <ToolTile
          {...strings.billing}
          icon="receipt-text-outline"
          tone="success"
          onPress={() => navigation.navigate('Billing')}
        />
      </Row>
      <SectionHeading title={strings.quickLookup} />
      <QueryView query={content}>
        {({TOPICS}) => (
          <Panel isList>
            <RowList>
              {TOPICS.filter(topic => topic.isFeatured).map(topic => (
                <TopicRow key={topic.id} topic={topic} />
              ))}
            </RowList>
          </Panel>
        )}
      </QueryView>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingBottom: spacing.lg},
  grid: {alignItems: 'stretch'},
});
