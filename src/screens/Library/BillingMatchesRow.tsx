import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {libraryStrings} from '@locales/library';
import type {BillingCode} from '@modules/billing';

const MAX_PREVIEW_CODE_COUNT = 8;

interface BillingMatchesRowProps {
  query: string;
  entries: BillingCode[];
}

/** Carries a library search over to the billing codes. */
export function BillingMatchesRow({
  query,
  entries,
}: BillingMatchesRowProps): ReactNode {
  const navigation = useNavigation();
  const title = libraryStrings.billingMatches(entries.length);
  return (
    <Panel isList>
      <ListRow
        title={title}
        subtitle={entries
          .slice(0, MAX_PREVIEW_CODE_COUNT)
          .map(entry => entry.code)
          .join(', ')}
        numberOfLines={1}
        accessibilityLabel={title}
        leading={<IconTile icon="receipt-text-outline" tone="success" />}
        hasChevron
        onPress={() => navigation.navigate('Billing', {query})}
      />
    </Panel>
  );
}
