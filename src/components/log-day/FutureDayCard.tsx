import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { FieldGroupProps } from './log-day-form';

export function FutureDayCard({ control }: FieldGroupProps): ReactElement {
  const { field } = useController({ control, name: 'isPeriodStart' });

  return (
    <Card title="This day is still ahead" subtitle="You can log how it went once it arrives.">
      <SwitchRow
        label="I expect my period to start"
        detail="This replaces the predicted date, or a date you marked before. On the day, Tidemark asks whether it began."
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
