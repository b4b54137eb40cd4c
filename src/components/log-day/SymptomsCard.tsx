import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice, ChoiceGroup } from '@/components/ui/Choice';
import { LabeledInput } from '@/components/ui/LabeledInput';
import { LIMITS } from '@/domain/models';

import { addSymptom, countCharacters, type FieldGroupProps } from './log-day-form';

interface SymptomsCardProps extends FieldGroupProps {
  knownSymptoms: string[];
}

export function SymptomsCard({ control, knownSymptoms }: SymptomsCardProps): ReactElement {
  const { field: symptoms } = useController({ control, name: 'symptoms' });
  const { field: newSymptom, fieldState } = useController({ control, name: 'newSymptom' });
  const [isTyping, setIsTyping] = useState(false);
  // A typed symptom keeps its chip when it is unchecked.
  const [typedSymptoms, setTypedSymptoms] = useState<string[]>([]);
  const offeredSymptoms = [...new Set([...knownSymptoms, ...typedSymptoms, ...symptoms.value])];

  function toggleSymptom(symptom: string): void {
    const others = symptoms.value.filter((selected) => selected !== symptom);
    symptoms.onChange(others.length < symptoms.value.length ? others : [...others, symptom]);
  }

  function addTypedSymptom(): void {
    if (fieldState.invalid) return;
    const checkedSymptoms = addSymptom(symptoms.value, newSymptom.value, offeredSymptoms);
    symptoms.onChange(checkedSymptoms);
    setTypedSymptoms([...typedSymptoms, ...checkedSymptoms]);
    newSymptom.onChange('');
    setIsTyping(false);
  }

  return (
    <Card title="Symptoms">
      <ChoiceGroup>
        {offeredSymptoms.map((symptom) => (
          <Choice
            key={symptom}
            role="checkbox"
            text={symptom}
            isChecked={symptoms.value.includes(symptom)}
            onPress={() => toggleSymptom(symptom)}
          />
        ))}
        {!isTyping && (
          <Choice
            text="+ Your own"
            label="Add your own symptom"
            onPress={() => setIsTyping(true)}
          />
        )}
      </ChoiceGroup>
      {isTyping && (
        <>
          <LabeledInput
            label="Your own symptom"
            counter={`${countCharacters(newSymptom.value)} / ${LIMITS.symptomLength}`}
            error={fieldState.error?.message}
            value={newSymptom.value}
            onChangeText={newSymptom.onChange}
            onSubmitEditing={addTypedSymptom}
            returnKeyType="done"
            autoFocus
          />
          <Button label="Add symptom" variant="secondary" isCompact onPress={addTypedSymptom} />
        </>
      )}
    </Card>
  );
}
