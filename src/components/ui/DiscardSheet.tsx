import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardSheet({ onDiscard, onKeepEditing }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you just entered hasn't been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
