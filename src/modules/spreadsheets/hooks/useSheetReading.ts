import {useMemo, useState} from 'react';
import {useToday} from '@hooks/useToday';
import {detectLayout, hasNameColumn} from '../importing/detectLayout';
import {
  getDeviceDateOrder,
  inferDateOrders,
} from '../importing/inferDateOrders';
import {parseRows, type ParsedRows} from '../importing/parseRows';
import type {DateOrder, Sheet, SheetLayout} from '../types';

const NO_ROWS: ParsedRows = {rows: [], problems: []};

export interface SheetReading {
  layout: SheetLayout;
  setLayout(layout: SheetLayout): void;
  ambiguousDateText: string | undefined;
  /** Applies to the date columns whose values do not settle their own order. */
  dateOrder: DateOrder;
  setDateOrder(order: DateOrder): void;
  parsedRows: ParsedRows;
}

/** Parses `sheet` with the detected columns and date order, both of which can be changed. */
export function useSheetReading(sheet: Sheet): SheetReading {
  const today = useToday();
  const [layout, setLayout] = useState(() => detectLayout(sheet));
  const [chosenDateOrder, setDateOrder] = useState<DateOrder>();
  const {settledOrders, defaultOrder, ambiguousText} = useMemo(
    () => inferDateOrders(sheet, layout, getDeviceDateOrder()),
    [layout, sheet],
  );
  const dateOrder = chosenDateOrder ?? defaultOrder;
  const parsedRows = useMemo(
    () =>
      hasNameColumn(layout.fields)
        ? parseRows(sheet, {
            layout,
            today,
            getDateOrder: field => settledOrders[field] ?? dateOrder,
          })
        : NO_ROWS,
    [dateOrder, layout, settledOrders, sheet, today],
  );
  return {
    layout,
    setLayout,
    ambiguousDateText: ambiguousText,
    dateOrder,
    setDateOrder,
    parsedRows,
  };
}
