import type {ReactNode} from 'react';
import {Banner} from '@components/Banner';
import {formatFullDate} from '@helpers/dateFormats';
import {billingStrings} from '@locales/billing';
import type {BillingCode} from '../types';

/** Explains the end of a replaced code, and shows nothing for any other. */
export function ReplacementBanner({entry}: {entry: BillingCode}): ReactNode {
  const {code, validThroughDate, replacementCodes} = entry;
  return (
    validThroughDate &&
    replacementCodes && (
      <Banner
        tone="warning"
        icon="calendar-alert"
        title={billingStrings.replacementTitle(
          code,
          formatFullDate(validThroughDate),
        )}
        message={billingStrings.replacementMessage}
      />
    )
  );
}
