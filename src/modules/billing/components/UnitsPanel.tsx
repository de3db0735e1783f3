import type {ReactNode} from 'react';
import {DetailList} from '@components/DetailList';
import {Panel} from '@components/Panel';
import {billingStrings} from '@locales/billing';
import {formatClaimLines} from '../helpers/describeCode';
import {createTimedLines, isTreatmentBaseCode} from '../helpers/suggestCodes';
import {getMinuteRange, MIN_TREATMENT_MINUTES} from '../helpers/timedUnits';
import type {BillingCode} from '../types';

const ADD_ON_COUNTS = [0, 1, 2, 3];

/** What to report by minutes. Only the timed treatment codes have this panel. */
export function UnitsPanel({entry}: {entry: BillingCode}): ReactNode {
  const baseCode = entry.baseCode ?? entry.code;
  if (!isTreatmentBaseCode(baseCode)) {
    return null;
  }
  const billableRows = ADD_ON_COUNTS.map(addOnCount => {
    const {minimum, maximum} = getMinuteRange(addOnCount);
    return {
      label: billingStrings.minuteRange(minimum, maximum),
      value: formatClaimLines(createTimedLines(baseCode, addOnCount)),
    };
  });
  return (
    <Panel
      title={billingStrings.unitsTitle}
      subtitle={billingStrings.unitsSubtitle}
      isList>
      <DetailList
        details={[
          {
            label: billingStrings.minuteRange(0, MIN_TREATMENT_MINUTES - 1),
            value: billingStrings.notBillable,
          },
          ...billableRows,
        ]}
      />
    </Panel>
  );
}
