import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { CycleDefaultsFields } from '@/components/cycle/CycleDefaultsFields';
import { Card } from '@/components/ui/Card';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import type { IsoDate } from '@/domain/dates';
import type { CycleDefaults } from '@/domain/models';
import type { OnboardingAnswers } from '@/store/onboarding';

import type { OnboardingValues } from './onboarding-form';

interface CycleStepProps {
  control: Control<OnboardingValues, unknown, OnboardingAnswers>;
  currentDate: IsoDate;
}

export function CycleStep({ control, currentDate }: CycleStepProps): ReactElement {
  const { field: start, fieldState } = useController({ control, name: 'lastPeriodStart' });
  const { field: cycleLength } = useController({ control, name: 'typicalCycleLen' });
  const { field: periodLength } = useController({ control, name: 'typicalPeriodLen' });
  const { field: irregular } = useController({ control, name: 'irregular' });

  function changeDefaults(changes: Partial<CycleDefaults>): void {
    for (const field of [cycleLength, periodLength, irregular]) {
      if (field.name in changes) field.onChange(changes[field.name]);
    }
  }

  return (
    <>
      <Card isList>
        <DateTimeRow
          mode="date"
          label="Last period started"
          value={start.value}
          initialValue={currentDate}
          maxDate={currentDate}
          error={fieldState.error?.message}
          onChange={start.onChange}
        />
      </Card>
      <CycleDefaultsFields
        values={{
          typicalCycleLen: cycleLength.value,
          typicalPeriodLen: periodLength.value,
          irregular: irregular.value,
        }}
        onChange={changeDefaults}
      />
    </>
  );
}
