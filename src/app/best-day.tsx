import { useState, type ReactElement } from 'react';

import { BestDayForm } from '@/components/best-day/BestDayForm';
import { BestDayResults } from '@/components/best-day/BestDayResults';
import { NoEstimateCard } from '@/components/cycle/NoEstimateCard';
import { CloseButton } from '@/components/ui/CloseButton';
import { PageHeading } from '@/components/ui/PageHeading';
import { StackPage } from '@/components/ui/StackPage';
import { getBestDayBounds, MAX_BEST_DAY_RANGE_DAYS, type BestDayQuery } from '@/domain/best-day';
import { addDays } from '@/domain/dates';
import { useAppSelector } from '@/hooks/use-store';
import { selectCurrentDate, selectPrediction } from '@/store/selectors';

const INITIAL_RANGE_DAYS = 30;

export default function BestDayScreen(): ReactElement {
  const currentDate = useAppSelector(selectCurrentDate);
  const hasPrediction = useAppSelector((state) => selectPrediction(state) !== null);
  const [query, setQuery] = useState<BestDayQuery>({
    dimension: 'focus',
    range: { startDate: currentDate, endDate: addDays(currentDate, INITIAL_RANGE_DAYS - 1) },
    weekdaysOnly: true,
  });

  return (
    <StackPage>
      <PageHeading
        overline={`Up to ${MAX_BEST_DAY_RANGE_DAYS} days ahead`}
        title="Find my best day"
        accessory={<CloseButton />}
      />
      {hasPrediction ? (
        <>
          <BestDayForm query={query} bounds={getBestDayBounds(currentDate)} onChange={setQuery} />
          <BestDayResults query={query} />
        </>
      ) : (
        <NoEstimateCard />
      )}
    </StackPage>
  );
}
