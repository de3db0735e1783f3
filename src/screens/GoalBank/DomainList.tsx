import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import type {IconName} from '@components/Icon';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {LARGE_TEXT_WIDTH, useIsNarrow} from '@hooks/useIsNarrow';
import {clinicalTerms} from '@locales/clinicalTerms';
import {goalBankStrings as strings} from '@locales/goalBank';
import type {GoalTemplate} from '@modules/goalBank';
import {GOAL_DOMAINS, type GoalDomain} from '@modules/goals';
import {SERIES_TONES} from '@styles/colors';
import {spacing} from '@styles/tokens';

const DOMAIN_ICONS: Record<GoalDomain, IconName> = {
  articulation: 'account-voice',
  language: 'message-text-outline',
  fluency: 'waveform',
  voice: 'microphone-outline',
  pragmatics: 'forum-outline',
  literacy: 'book-open-variant-outline',
  aac: 'tablet-dashboard',
  swallowing: 'cup-water',
  cognition: 'head-lightbulb-outline',
  motor_speech: 'metronome',
};

interface DomainListProps {
  templates: GoalTemplate[];
  onOpen: (domain: GoalDomain) => void;
}

export function DomainList({templates, onOpen}: DomainListProps): ReactNode {
  const isNarrow = useIsNarrow(LARGE_TEXT_WIDTH);
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}>
      <Panel isList>
        <RowList>
          {GOAL_DOMAINS.map((domain, index) => {
            const title = clinicalTerms.domains[domain];
            const templateCount = templates.filter(
              template => template.domain === domain,
            ).length;
            return (
              <ListRow
                key={domain}
                title={title}
                subtitle={strings.domainDescriptions[domain]}
                accessibilityLabel={`${title}, ${strings.templateCount(templateCount)}`}
                leading={
                  <IconTile
                    icon={DOMAIN_ICONS[domain]}
                    tone={SERIES_TONES[index % SERIES_TONES.length]}
                    size={40}
                  />
                }
                trailing={
                  !isNarrow && (
                    <AppText variant="bodySmall" color="onSurfaceVariant">
                      {templateCount}
                    </AppText>
                  )
                }
                hasChevron
                onPress={() => onOpen(domain)}
              />
            );
          })}
        </RowList>
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
});
