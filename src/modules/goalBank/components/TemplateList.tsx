import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Badge} from '@components/Badge';
import {ListRow} from '@components/ListRow';
import {PanelSegment} from '@components/PanelSegment';
import {Row} from '@components/Row';
import {EmptyState} from '@components/states/EmptyState';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalBankStrings as strings} from '@locales/goalBank';
import type {Client} from '@modules/clients';
import {spacing} from '@styles/tokens';
import {fillText} from '../helpers/fillTemplate';
import {toTemplateFormValues} from '../helpers/templateForm';
import type {GoalTemplate} from '../types';

interface TemplateListProps {
  templates: GoalTemplate[];
  client: Client | undefined;
  isDomainShown?: boolean;
}

export function TemplateList({
  templates,
  client,
  isDomainShown,
}: TemplateListProps): ReactNode {
  const navigation = useNavigation();

  function openTemplate(templateId: string): void {
    Keyboard.dismiss();
    navigation.navigate('GoalTemplate', {templateId, clientId: client?.id});
  }

  return (
    <FlashList
      data={templates}
      keyExtractor={template => template.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="text-search"
          title={strings.noMatchesTitle}
          message={strings.noMatchesMessage}
        />
      }
      renderItem={({item: template, index}) => (
        <PanelSegment
          isFirst={index === 0}
          isLast={index === templates.length - 1}>
          <ListRow
            title={template.title}
            subtitle={fillText(
              template.text,
              toTemplateFormValues(template),
              client?.firstName,
            )}
            numberOfLines={3}
            hasChevron
            onPress={() => openTemplate(template.id)}>
            <Row isWrapping gap="xs" style={styles.badges}>
              {isDomainShown && (
                <Badge
                  label={clinicalTerms.domains[template.domain]}
                  tone="primary"
                />
              )}
              <Badge label={strings.ageGroups[template.ageGroup]} />
            </Row>
          </ListRow>
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
  badges: {marginTop: spacing.sm},
});
