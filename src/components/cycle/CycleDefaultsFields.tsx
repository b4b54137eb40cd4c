import type { ReactElement } from 'react';

import { formatCount } from '@/components/format-values';
import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LIMITS, type CycleDefaults } from '@/domain/models';

interface CycleDefaultsFieldsProps {
  values: CycleDefaults;
  onChange: (changes: Partial<CycleDefaults>) => void;
}

export function CycleDefaultsFields({ values, onChange }: CycleDefaultsFieldsProps): ReactElement {
  return (
    <>
      <Card title="Usual cycle length" subtitle="From the first day of one period to the next">
        <Stepper
          label="cycle length"
          value={values.typicalCycleLen}
          valueText={formatCount(values.typicalCycleLen, 'day')}
          onChange={(typicalCycleLen) => onChange({ typicalCycleLen })}
          {...LIMITS.cycleLength}
        />
      </Card>
      <Card title="Usual period length">
        <Stepper
          label="period length"
          value={values.typicalPeriodLen}
          valueText={formatCount(values.typicalPeriodLen, 'day')}
          onChange={(typicalPeriodLen) => onChange({ typicalPeriodLen })}
          {...LIMITS.periodLength}
        />
      </Card>
      <Card isList>
        <SwitchRow
          label="My cycle is irregular"
          detail="You'll see a range instead of one date."
          value={values.irregular}
          onChange={(irregular) => onChange({ irregular })}
        />
      </Card>
    </>
  );
}
