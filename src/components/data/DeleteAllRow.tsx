import { useState, type ReactElement } from 'react';

import { HEALTH_STORE_LABELS } from '@/components/labels';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LabeledInput } from '@/components/ui/LabeledInput';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/use-services';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { deleteAllData } from '@/store/delete-all-data';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const storeName = HEALTH_STORE_LABELS[useServices().healthStore.name];
  const { runThunk, isPending, error } = useThunkRunner();
  const [typedText, setTypedText] = useState('');

  return (
    <ConfirmSheet
      title="Delete all data?"
      message={`Every period, log and reading in Tidemark is removed for good. Backups you saved and records in ${storeName} stay where they are.`}
      confirmLabel="Delete everything"
      isDestructive
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      isBusy={isPending}
      onConfirm={() => runThunk(deleteAllData(), onClose)}
      onCancel={onClose}
    >
      <LabeledInput
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {error !== null && (
        <Notice tone="error" text="We couldn't delete everything, so try again." />
      )}
    </ConfirmSheet>
  );
}

export function DeleteAllRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        label="Delete all data"
        color="danger"
        icon="trash-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAllSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
