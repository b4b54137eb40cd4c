import { selectPatternRange } from '@/store/pattern-selectors';

import { useLoadedRange } from './use-loaded-range';
import { useAppSelector } from './use-store';

/** Loads the records behind the patterns and returns whether they are all in memory. */
export function useLoadedPatterns(): boolean {
  return useLoadedRange(useAppSelector(selectPatternRange));
}
