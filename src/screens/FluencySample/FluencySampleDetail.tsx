import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {Figure} from '@components/Figure';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {Screen} from '@components/screen/Screen';
import {formatFullDate} from '@helpers/dateFormats';
import {joinDetails} from '@helpers/text';
import {useTextExport} from '@hooks/useTextExport';
import {commonStrings} from '@locales/common';
import {fluencyStrings as strings} from '@locales/fluency';
import {formatClientName, useClient} from '@modules/clients';
import {
  BreakdownPanel,
  formatFluencySummary,
  formatRate,
  PlayerBar,
  SeverityBadge,
  SeverityGuide,
  type FluencySample,
} from '@modules/fluency';
import {layoutStyles} from '@styles/layoutStyles';
import {FluencySampleMenu} from './FluencySampleMenu';

export function FluencySampleDetail({
  sample,
}: {
  sample: FluencySample;
}): ReactNode {
  const {id: sampleId, clientId, audioUri, notes, transcript} = sample;
  const navigation = useNavigation();
  const client = useClient(clientId);
  const {copyText} = useTextExport();
  return (
    <Screen
      title={strings.sample.title}
      subtitle={joinDetails([
        formatFullDate(sample.date),
        client && formatClientName(client),
      ])}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={strings.sample.edit}
            onPress={() => navigation.navigate('FluencySampleEdit', {sampleId})}
          />
          <FluencySampleMenu sample={sample} />
        </>
      }
      footer={
        <Row>
          <Button
            label={commonStrings.copy}
            accessibilityLabel={strings.sample.copySummary}
            variant="tonal"
            onPress={() => copyText(formatFluencySummary(sample))}
            style={layoutStyles.fill}
          />
          <Button
            label={strings.sample.compare}
            onPress={() =>
              navigation.navigate('FluencyCompare', {clientId, sampleId})
            }
            style={layoutStyles.fill}
          />
        </Row>
      }>
      <Panel>
        <Row gap="md" isWrapping isSpaceBetween>
          <Figure
            value={formatRate(sample.pctSLD)}
            caption={strings.pctSld}
            color="primary"
          />
          <Figure value={formatRate(sample.per100)} caption={strings.per100} />
          <Figure value={String(sample.wordCount)} caption={strings.words} />
        </Row>
        <Row isWrapping>
          <SeverityBadge severity={sample.severity} />
          <AppText variant="caption" color="onSurfaceVariant">
            {strings.screeningOnly}
          </AppText>
        </Row>
      </Panel>
      {audioUri !== null && (
        <PlayerBar
          key={audioUri}
          fileName={audioUri}
          durationMs={sample.audioDurationMs}
        />
      )}
      <BreakdownPanel counts={sample.counts} />
      {notes ? (
        <Panel title={commonStrings.notes}>
          <AppText selectable>{notes}</AppText>
        </Panel>
      ) : null}
      {transcript ? (
        <Panel title={strings.transcript}>
          <AppText selectable>{transcript}</AppText>
        </Panel>
      ) : null}
      <SeverityGuide />
    </Screen>
  );
}
