import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '@components/fields/Chip';
import {Row} from '@components/Row';
import {billingStrings as strings} from '@locales/billing';
import {BILLING_CATEGORIES, type BillingCategory} from '@modules/billing';
import {spacing} from '@styles/tokens';

interface CategoryFilterProps {
  /** Null selects every category. */
  value: BillingCategory | null;
  onChange: (category: BillingCategory | null) => void;
}

export function CategoryFilter({
  value,
  onChange,
}: CategoryFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      <Row
        role="radiogroup"
        aria-label={strings.categoryLabel}
        style={styles.chips}>
        {[null, ...BILLING_CATEGORIES].map(category => (
          <Chip
            key={String(category)}
            label={
              category ? strings.categories[category] : strings.allCategories
            }
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  chips: {paddingHorizontal: spacing.lg},
});
