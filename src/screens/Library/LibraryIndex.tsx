import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '@components/Row';
import {SectionHeading} from '@components/SectionHeading';
import {libraryStrings as strings} from '@locales/library';
import {
  CATEGORY_ICONS,
  REFERENCE_CATEGORIES,
  TopicListPanel,
} from '@modules/reference';
import {ToolTile} from '@components/ToolTile';

export function LibraryIndex(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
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
      <TopicListPanel isListed={topic => topic.isFeatured === true} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
});
