import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Badge} from '@components/Badge';
import {IconButton} from '@components/IconButton';
import {Panel} from '@components/Panel';
import {Row} from '@components/Row';
import {Screen} from '@components/screen/Screen';
import {useTextExport} from '@hooks/useTextExport';
import {useToday} from '@hooks/useToday';
import {billingStrings as strings} from '@locales/billing';
import {
  BillingNotice,
  CodeListPanel,
  getBillingCode,
  getTimingBadge,
  getValidityBadge,
  ReplacementBanner,
  TipsPanel,
  UnitsPanel,
} from '@modules/billing';
import type {StackScreenProps} from '@navigation/types';

export function BillingCodeScreen({
  route,
}: StackScreenProps<'BillingCode'>): ReactNode {
  const {copyText} = useTextExport();
  const entry = getBillingCode(route.params.code);
  const validityBadge = getValidityBadge(entry, useToday());
  return (
    <Screen title={strings.codeTitles[entry.system]}>
      <Panel>
        <View>
          <Row isSpaceBetween>
            <AppText role="heading" variant="largeTitle" color="primary">
              {entry.code}
            </AppText>
            <IconButton
              icon="content-copy"
              label={strings.copyCode}
              variant="tonal"
              onPress={() => copyText(entry.code)}
            />
          </Row>
          <AppText variant="rowTitle">{entry.descriptor}</AppText>
        </View>
        <Row isWrapping>
          <Badge {...getTimingBadge(entry)} />
          {entry.system === 'cpt' && (
            <Badge label={strings.categories[entry.category]} tone="primary" />
          )}
          {validityBadge && <Badge {...validityBadge} />}
        </Row>
      </Panel>
      <ReplacementBanner entry={entry} />
      <UnitsPanel entry={entry} />
      <TipsPanel entry={entry} />
      <CodeListPanel
        title={strings.replacedBy}
        codes={entry.replacementCodes}
      />
      <CodeListPanel title={strings.modifiers} codes={entry.modifierCodes} />
      <CodeListPanel title={strings.relatedCodes} codes={entry.relatedCodes} />
      <BillingNotice />
    </Screen>
  );
}
