import { zodResolver } from '@hookform/resolvers/zod';
import { dequal } from 'dequal';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { StackPage } from '@/components/ui/StackPage';
import type { IsoDate } from '@/domain/dates';
import { EMPTY_DAY_ENTRY } from '@/domain/day-entry';
import { DEFAULT_SYMPTOMS } from '@/domain/day-logs';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { saveDayEntry } from '@/store/day-entries';
import { selectCustomSymptoms, selectLogDay } from '@/store/day-selectors';

import { DeleteDayButton } from './DeleteDayButton';
import { FutureDayCard } from './FutureDayCard';
import { createLogDaySchema, getChangedFields, type LogDayValues } from './log-day-form';
import { LogDayHeading } from './LogDayHeading';
import { NotesCard } from './NotesCard';
import { PeriodCard } from './PeriodCard';
import { ScaleField } from './ScaleField';
import { SymptomsCard } from './SymptomsCard';
import { UnreadableMonthCard } from './UnreadableMonthCard';

export function LogDayForm({ date }: { date: IsoDate }): ReactElement {
  const { entry, periodContext, position, isFromWatch, isFuture } = useAppSelector((state) =>
    selectLogDay(state, date),
  );
  const knownSymptoms = [...DEFAULT_SYMPTOMS, ...useAppSelector(selectCustomSymptoms)];
  const { runThunk, isPending, error } = useThunkRunner();
  const [isFinished, setIsFinished] = useState(false);
  const isFocused = useIsFocused();

  // A check-in from the watch updates `entry`, and reaches every field that is not dirty.
  const { control, handleSubmit } = useForm<LogDayValues>({
    values: { ...entry, newSymptom: '' },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createLogDaySchema(entry.notes)),
    mode: 'onChange',
  });
  const { isDirty, errors } = useFormState({ control });
  const discardGuard = useDiscardGuard(isDirty && !isFinished);

  // Leaving from an effect lets the discard guard see `isFinished` first.
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isFinished && isFocused) goBack();
  }, [isFinished, isFocused]);

  const finishEditing = (): void => setIsFinished(true);
  const saveChanges = handleSubmit((values) =>
    runThunk(saveDayEntry(date, getChangedFields(values, entry, knownSymptoms)), finishEditing),
  );

  const footer = (
    <>
      <SaveErrorNotice
        error={error}
        message="We couldn't save this day. Your entries are still here, so try again."
      />
      {(errors.notes ?? errors.newSymptom) && (
        <Notice tone="error" text="Shorten the text marked in red to save." />
      )}
      <Button label="Save" isBusy={isPending} onPress={() => void saveChanges()} />
    </>
  );

  return (
    <StackPage footer={footer}>
      <LogDayHeading date={date} cycleDay={position?.cycleDay} />
      {isFuture ? (
        <FutureDayCard control={control} />
      ) : (
        <>
          <UnreadableMonthCard date={date} />
          {isFromWatch && <Pill text="From your watch" icon="watch-outline" />}
          <PeriodCard
            control={control}
            context={periodContext}
            isStoredStart={entry.isPeriodStart}
          />
          <SymptomsCard control={control} knownSymptoms={knownSymptoms} />
          <Card>
            <ScaleField control={control} name="mood" />
            <ScaleField control={control} name="energy" />
            <ScaleField control={control} name="sleepFelt" />
          </Card>
          <NotesCard control={control} />
          {!dequal(entry, EMPTY_DAY_ENTRY) && (
            <DeleteDayButton
              date={date}
              isPeriodStart={entry.isPeriodStart}
              onDeleted={finishEditing}
            />
          )}
        </>
      )}
      {discardGuard.isConfirming && (
        <DiscardSheet
          onDiscard={discardGuard.confirmDiscard}
          onKeepEditing={discardGuard.cancelDiscard}
        />
      )}
    </StackPage>
  );
}
