import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/InfoCard';
import { useLoadedPatterns } from '@/hooks/use-loaded-patterns';
import { useAppSelector } from '@/hooks/use-store';
import { selectTodayNotes } from '@/store/pattern-selectors';

import { describeNote } from './pattern-text';

export function TodayPatternsCard(): ReactElement | null {
  const isLoaded = useLoadedPatterns();
  const [title, ...details] = useAppSelector(selectTodayNotes).map(describeNote);
  if (!isLoaded || !title) return null;

  return <InfoCard icon="repeat" overline="Your patterns" title={title} details={details} />;
}
