import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Meter} from '@components/Meter';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {roundQuotient} from '@helpers/numbers';
import {formatPct, joinDetails} from '@helpers/text';
import {fluencyStrings as strings} from '@locales/fluency';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {DISFLUENCY_GROUPS} from '../helpers/disfluencyGroups';
import {sumCounts} from '../helpers/metrics';
import type {DisfluencyCounts} from '../types';

/** Lists the types that occurred, with their share of all disfluencies. */
export const BreakdownPanel = memo(function BreakdownPanelContent({
  counts,
}: {
  counts: DisfluencyCounts;
}): ReactNode {
  const total = sumCounts(counts);
  const groups = DISFLUENCY_GROUPS.filter(
    group => sumCounts(counts, group.types) > 0,
  );
  return (
    <Panel
      title={strings.byType}
      subtitle={total > 0 ? strings.byTypeSubtitle : strings.noDisfluencies}>
      {groups.map(({title, types, color}) => (
        <View key={title} style={styles.group}>
          <AppText variant="captionStrong" color={color}>
            {title}
          </AppText>
          {types
            .filter(type => counts[type] > 0)
            .map(type => {
              const sharePct = roundQuotient(counts[type] * 100, total);
              return (
                <View key={type} accessible style={styles.type}>
                  <Row>
                    <AppText variant="bodySmall" style={layoutStyles.fill}>
                      {strings.types[type].name}
                    </AppText>
                    <AppText variant="label" isTabular>
                      {joinDetails([String(counts[type]), formatPct(sharePct)])}
                    </AppText>
                  </Row>
                  <Meter valuePct={sharePct} color={color} />
                </View>
              );
            })}
        </View>
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  type: {gap: spacing.xs},
});
