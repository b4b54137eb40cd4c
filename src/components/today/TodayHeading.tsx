import type { ReactElement } from 'react';

import { PageHeading } from '@/components/ui/PageHeading';
import type { DaySummary } from '@/domain/day-summary';
import type { Dimension } from '@/domain/models';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/selectors';

const DIMENSION_TITLES: Record<Dimension, string> = {
  focus: 'A day to focus',
  decision: 'A day to take stock',
  creativity: 'A day to create',
  resilience: 'A day to push on',
  communication: 'A day to connect',
};

function getTitle({ score, isQuietMode }: DaySummary): string {
  if (isQuietMode || score?.rating === 'C') return 'Go gently today';
  return score ? DIMENSION_TITLES[score.topDimension] : 'Your day';
}

export function TodayHeading(): ReactElement {
  const today = useAppSelector(selectToday);
  const { formatDate } = useDateFormatter();
  return <PageHeading overline={formatDate(today.date, 'long')} title={getTitle(today)} />;
}
