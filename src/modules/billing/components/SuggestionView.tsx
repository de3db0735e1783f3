import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Banner} from '@components/Banner';
import {RowList} from '@components/RowList';
import {billingStrings} from '@locales/billing';
import {getBillingCode} from '../catalog';
import type {BillingSuggestion} from '../types';
import {CodeRow} from './CodeRow';

export function SuggestionView({
  suggestion: {basis, lines},
}: {
  suggestion: BillingSuggestion;
}): ReactNode {
  const explanation = billingStrings.guide.explanations[basis];
  if (!lines) {
    return (
      <Banner
        tone={basis === 'no_minutes' ? 'primary' : 'warning'}
        icon="information-outline"
        message={explanation}
      />
    );
  }
  return (
    <View>
      <RowList>
        {lines.map(({code, unitCount}) => (
          <CodeRow
            key={code}
            entry={getBillingCode(code)}
            badge={{label: billingStrings.units(unitCount), tone: 'success'}}
          />
        ))}
      </RowList>
      <AppText variant="bodySmall">{explanation}</AppText>
    </View>
  );
}
