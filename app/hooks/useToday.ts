import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { parseCalendarDate } from '@app/domain/calendarDate';
import { selectToday } from '@app/redux/todaySlice';

/** Returns local noon of the current date, and rerenders when the date changes. */
export function useToday(): Date {
  const today = useSelector(selectToday);
  return useMemo(() => parseCalendarDate(today), [today]);
}
