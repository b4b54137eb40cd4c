import { dequal } from 'dequal';
import { useState, type ReactElement } from 'react';

import { CycleDefaultsFields } from '@/components/cycle/CycleDefaultsFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import type { CycleDefaults } from '@/domain/models';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { updateProfile } from '@/store/write-records';

interface CycleDefaultsSheetProps {
  storedValues: CycleDefaults;
  onClose: () => void;
}

export function CycleDefaultsSheet({
  storedValues,
  onClose,
}: CycleDefaultsSheetProps): ReactElement {
  const [values, setValues] = useState(storedValues);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runThunk, isPending, error } = useThunkRunner();
  const hasChanges = !dequal(values, storedValues);

  const footer = (
    <>
      {isConfirmingDiscard && <Notice text="Save your changes, or discard them?" />}
      <SaveErrorNotice error={error} />
      <Button
        label="Save"
        isBusy={isPending}
        onPress={() => runThunk(updateProfile(values), onClose)}
      />
      {isConfirmingDiscard && (
        <Button label="Discard changes" variant="plainDanger" isCompact onPress={onClose} />
      )}
    </>
  );
  return (
    <Sheet
      title="Cycle defaults"
      footer={footer}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <AppText color="muted">
        Once you have logged a full cycle, predictions use your real cycle lengths. Period length
        also applies to past periods that have no logged end.
      </AppText>
      <CycleDefaultsFields
        values={values}
        onChange={(changes) => setValues({ ...values, ...changes })}
      />
    </Sheet>
  );
}
