import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { LabeledInput } from '@/components/ui/LabeledInput';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LIMITS } from '@/domain/models';

import { countCharacters, type FieldGroupProps } from './log-day-form';

export function NotesCard({ control }: FieldGroupProps): ReactElement {
  const { field: notes, fieldState } = useController({ control, name: 'notes' });
  const { field: anomaly } = useController({ control, name: 'anomaly' });

  return (
    <Card>
      <LabeledInput
        label="Notes"
        isCardTitle
        counter={`${countCharacters(notes.value)} / ${LIMITS.notesLength}`}
        error={fieldState.error?.message}
        placeholder="Anything worth remembering?"
        multiline
        value={notes.value}
        onChangeText={notes.onChange}
      />
      <SwitchRow
        label="Something felt unusual"
        detail="Illness or travel, say. The day is left out of your patterns."
        value={anomaly.value}
        onChange={anomaly.onChange}
      />
    </Card>
  );
}
