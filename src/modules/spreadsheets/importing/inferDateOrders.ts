import {
  DATE_FIELDS,
  type DateField,
  type DateOrder,
  type Sheet,
  type SheetLayout,
} from '../types';
import {getText, listDataRows} from './cells';
import {classifyDateOrder} from './parseDate';

interface DateOrderInference {
  /** The columns whose own values prove their order. */
  settledOrders: Partial<Record<DateField, DateOrder>>;
  /** For the other columns: the order of most of the file's dates, or else the device's. */
  defaultOrder: DateOrder;
  /** A value of an unsettled column that reads both ways, to ask about. */
  ambiguousText?: string;
}

export function getDeviceDateOrder(): DateOrder {
  const text = new Intl.DateTimeFormat(undefined, {
    month: 'numeric',
    day: 'numeric',
  }).format(new Date(2001, 10, 22));
  return text.indexOf('22') < text.indexOf('11') ? 'dayFirst' : 'monthFirst';
}

export function inferDateOrders(
  sheet: Sheet,
  layout: SheetLayout,
  deviceOrder: DateOrder,
): DateOrderInference {
  const inference: DateOrderInference = {
    settledOrders: {},
    defaultOrder: deviceOrder,
  };
  const proofCounts = {monthFirst: 0, dayFirst: 0};
  for (const field of DATE_FIELDS) {
    const texts = [
      ...new Set(
        listDataRows(sheet, layout).map(row => getText(row, layout, field)),
      ),
    ];
    const classes = texts.map(classifyDateOrder);
    const proofs = classes.filter(
      order => order === 'monthFirst' || order === 'dayFirst',
    );
    proofs.forEach(order => (proofCounts[order] += 1));
    const ambiguousText = texts[classes.indexOf('ambiguous')];
    if (new Set(proofs).size === 1) {
      inference.settledOrders[field] = proofs[0];
    } else if (ambiguousText) {
      inference.ambiguousText ??= ambiguousText;
    }
  }
  if (proofCounts.monthFirst !== proofCounts.dayFirst) {
    inference.defaultOrder =
      proofCounts.monthFirst > proofCounts.dayFirst ? 'monthFirst' : 'dayFirst';
  }
  return inference;
}
