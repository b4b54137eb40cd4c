import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { MAX_CYCLE_LENGTH } from '@/domain/cycles';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setPaused } from '@/store/cycle-history';
import { selectCurrentDate } from '@/store/selectors';
import { selectNoEstimateReason } from '@/store/today-selectors';

import { AddPeriodSheet } from './AddPeriodSheet';
import { PauseButton } from './PauseButton';

const MESSAGES = {
  noCycles: {
    icon: 'water',
    title: 'Log your last period to begin',
    message: 'One start date is enough for a first prediction and a rating for each day.',
  },
  paused: {
    icon: 'pause',
    title: 'Predictions are paused',
    message:
      'You can still log your days. Predictions come back when you log a period or resume them.',
  },
  afterPause: {
    icon: 'water',
    title: 'Ready when you are',
    message: 'Predictions and ratings start again with your next period.',
  },
  overdue: {
    icon: 'hourglass-outline',
    title: `No period logged in over ${MAX_CYCLE_LENGTH} days`,
    message:
      "That is too long for a useful estimate. Log a period, or pause predictions. If this isn't expected, a doctor or nurse can help.",
  },
} as const;

/** Stands in for the estimates on a day that has no phase. */
export function NoEstimateCard(): ReactElement {
  const reason = useAppSelector(selectNoEstimateReason);
  const currentDate = useAppSelector(selectCurrentDate);
  const [isAdding, setIsAdding] = useState(false);
  const { runThunk, error } = useThunkRunner();
  const isPaused = reason === 'paused';

  return (
    <Card>
      <EmptyState {...MESSAGES[reason]}>
        {!isPaused && <Button label="Log a period" icon="add" onPress={() => setIsAdding(true)} />}
        <Button
          label="Log today"
          variant={isPaused ? 'primary' : 'secondary'}
          onPress={() => router.push(`/log/${currentDate}`)}
        />
        {isPaused && (
          <Button
            label="Resume predictions"
            variant="plain"
            isCompact
            onPress={() => runThunk(setPaused(false))}
          />
        )}
        {reason === 'overdue' && <PauseButton />}
      </EmptyState>
      <SaveErrorNotice error={error} />
      {isAdding && (
        <AddPeriodSheet
          initialDate={currentDate}
          maxDate={currentDate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
