import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InfoCard } from '@/components/ui/InfoCard';
import { Notice } from '@/components/ui/Notice';
import { MAX_BEST_DAY_RANGE_DAYS, type BestDayQuery, type BestDayResult } from '@/domain/best-day';
import { MIN_LIKELY_RANGE_CYCLES } from '@/domain/prediction';
import { useLoadedPatterns } from '@/hooks/use-loaded-patterns';
import { useAppSelector } from '@/hooks/use-store';
import { selectBestDays } from '@/store/pattern-selectors';
import { selectPrediction } from '@/store/selectors';
import { colors } from '@/theme';

import { BestDayWindowCard } from './BestDayWindowCard';

const NO_WINDOW_MESSAGES: Record<
  Exclude<BestDayResult['status'], 'found'>,
  { title: string; details: string }
> = {
  paused: { title: 'Predictions are paused', details: 'You can resume them in Settings.' },
  no_prediction: { title: 'No estimate for these dates', details: 'Try dates closer to today.' },
  empty_range: {
    title: 'These dates are out of reach',
    details: `Choose dates in the next ${MAX_BEST_DAY_RANGE_DAYS} days.`,
  },
  no_weekday: {
    title: 'These dates fall on a weekend',
    details: 'Choose more dates, or turn off Weekdays only.',
  },
  quiet_mode: {
    title: 'Today is in Quiet Mode',
    details: 'It is kept free for recovery. Add a few more days to compare.',
  },
};

export function BestDayResults({ query }: { query: BestDayQuery }): ReactElement {
  const isLoaded = useLoadedPatterns();
  const result = useAppSelector((state) => selectBestDays(state, query));
  const hasFewCycles = useAppSelector(
    (state) => (selectPrediction(state)?.cycleCount ?? 0) < MIN_LIKELY_RANGE_CYCLES,
  );
  if (!isLoaded) return <ActivityIndicator color={colors.accent} aria-label="Finding your days" />;
  if (result.status !== 'found') {
    return (
      <InfoCard icon="calendar-outline" color="muted" {...NO_WINDOW_MESSAGES[result.status]} />
    );
  }

  return (
    <>
      {result.windows.map((dayWindow, index) => (
        <BestDayWindowCard
          key={dayWindow.startDate}
          dayWindow={dayWindow}
          dimension={query.dimension}
          isFirst={index === 0}
        />
      ))}
      {hasFewCycles && (
        <Notice
          text={`The timing is a rough estimate until you have logged ${MIN_LIKELY_RANGE_CYCLES} full cycles.`}
        />
      )}
      <AppText variant="small" color="muted">
        Each estimate is averaged over the dates your period might start, so it can differ from
        Forecast, and is less certain further ahead. You can do great work on any day.
      </AppText>
    </>
  );
}
