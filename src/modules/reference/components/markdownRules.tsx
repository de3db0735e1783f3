import {StyleSheet, Text, View} from 'react-native';
import type {ASTNode, RenderRules} from 'react-native-markdown-display';
import {AppText} from '@components/AppText';
import {Banner} from '@components/Banner';
import {BulletItem} from '@components/BulletItem';
import {fontFamilies, spacing} from '@styles/tokens';
import {ReferenceTable} from './ReferenceTable';

function getPlainText(node: ASTNode): string {
  return node.type === 'text'
    ? node.content
    : node.children.map(getPlainText).join('');
}

/** The header row comes first. */
function getTableRows(table: ASTNode): string[][] {
  return table.children
    .flatMap(rowGroup => rowGroup.children)
    .map(row => row.children.map(getPlainText));
}

const renderList: RenderRules[string] = (node, children) => (
  <View key={node.key} role="list" style={styles.list}>
    {children}
  </View>
);

/** Draws each Markdown element with the app's themed components. */
export const MARKDOWN_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  text: node => node.content,
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
  blockquote: node => (
    <Banner
      key={node.key}
      icon="information-outline"
      message={getPlainText(node)}
    />
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <BulletItem
      key={node.key}
      stepNumber={list?.type === 'ordered_list' ? node.index + 1 : undefined}>
      {children}
    </BulletItem>
  ),
  table: node => <ReferenceTable key={node.key} rows={getTableRows(node)} />,
};

const styles = StyleSheet.create({
  body: {gap: spacing.md},
  list: {gap: spacing.sm},
  strong: {fontFamily: fontFamilies.semibold},
});
