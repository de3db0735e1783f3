import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Touchable} from '@components/Touchable';
import {libraryStrings} from '@locales/library';
import {TONES} from '@styles/colors';
import {spacing} from '@styles/tokens';
import {CATEGORY_ICONS} from '../categoryIcons';
import type {TopicMatch} from '../types';
import {HighlightedText} from './HighlightedText';

export function TopicMatchRow({
  match: {topic, title, excerpt},
}: {
  match: TopicMatch;
}): ReactNode {
  const navigation = useNavigation();
  const {tone} = CATEGORY_ICONS[topic.category];
  return (
    <Touchable
      aria-label={topic.title}
      accessibilityHint={excerpt.map(segment => segment.text).join('')}
      onPress={() => navigation.navigate('LibraryTopic', {topicId: topic.id})}
      style={styles.row}>
      <AppText variant="captionStrong" color={TONES[tone].foreground}>
        {libraryStrings.categories[topic.category].title}
      </AppText>
      <HighlightedText variant="rowTitle" segments={title} />
      <HighlightedText
        variant="bodySmall"
        color="onSurfaceVariant"
        numberOfLines={3}
        segments={excerpt}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xxs, paddingVertical: spacing.md},
});
