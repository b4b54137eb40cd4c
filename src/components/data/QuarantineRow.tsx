import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { quarantineUnreadableKeys } from '@/store/recovery';

export function QuarantineRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { runThunk, isPending, error } = useThunkRunner();
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        label="Carry on without it"
        detail="Keeps everything else, and lets you log again."
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title="Carry on without it?"
          message="The unreadable part is set aside on your phone and starts afresh. If you have a backup, restoring it is the way to get that part back."
          confirmLabel="Set it aside"
          isBusy={isPending}
          onConfirm={() => runThunk(quarantineUnreadableKeys(), closeSheet)}
          onCancel={closeSheet}
        >
          <SaveErrorNotice error={error} />
        </ConfirmSheet>
      )}
    </>
  );
}
