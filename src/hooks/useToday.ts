import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {useEffect, useState} from 'react';
import {toCalendarDate, type CalendarDate} from '@helpers/calendarDate';
import {useIsForeground} from './useIsForeground';

/** The local date. It changes at midnight and on return from the background. */
export function useToday(): CalendarDate {
  const isForeground = useIsForeground();
  const [today, setToday] = useState(() => toCalendarDate(Date.now()));

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    let timeoutId: ReturnType<typeof setTimeout>;
    function updateToday(): void {
      const now = Date.now();
      setToday(toCalendarDate(now));
      timeoutId = setTimeout(
        updateToday,
        startOfDay(addDays(now, 1)).getTime() - now,
      );
    }
    updateToday();
    return () => clearTimeout(timeoutId);
  }, [isForeground]);

  return today;
}
