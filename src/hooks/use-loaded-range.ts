import { useEffect } from 'react';

import { listMonths, type DateRange } from '@/domain/dates';
import { loadMonths } from '@/store/load-records';
import { runLogged } from '@/store/run-logged';
import { selectLoadedMonths } from '@/store/selectors';

import { useAppDispatch, useAppSelector } from './use-store';

/** Loads the records of `range` and returns whether they are all in memory. */
export function useLoadedRange(range: DateRange | null): boolean {
  const dispatch = useAppDispatch();
  const months = range ? listMonths(range) : [];
  // A string, so that loading other months does not re-render the caller.
  const missingMonths = useAppSelector((state) =>
    months.filter((month) => !selectLoadedMonths(state).includes(month)).join(),
  );

  useEffect(() => {
    if (missingMonths) void dispatch(runLogged(loadMonths(missingMonths.split(','))));
  }, [dispatch, missingMonths]);

  return missingMonths === '';
}
