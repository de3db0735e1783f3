import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {IconButton} from '@components/IconButton';
import {Row} from '@components/Row';
import {sampleStrings as strings} from '@locales/samples';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';

interface CountStepperProps {
  label: string;
  description?: string;
  count: number;
  onChange: (count: number) => void;
}

/** A labelled count with minus and plus buttons, for a panel or a sheet. */
export function CountStepper({
  label,
  description,
  count,
  onChange,
}: CountStepperProps): ReactNode {
  return (
    <Row gap="xs" style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText variant="rowTitle">{label}</AppText>
        {description ? (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {description}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon="minus"
        variant="subtle"
        label={strings.decrease(label)}
        isDisabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <AppText
        variant="heading"
        aria-live="polite"
        isTabular
        isCentered
        style={styles.count}>
        {count}
      </AppText>
      <IconButton
        icon="plus"
        variant="subtle"
        label={strings.increase(label)}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.xs},
  count: {minWidth: spacing.xxl},
});
