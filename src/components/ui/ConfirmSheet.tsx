import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    onConfirm,
    onCancel,
    children,
  } = props;
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        isDisabled={props.isConfirmDisabled}
        isBusy={props.isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      <AppText color="muted">{message}</AppText>
      {children}
    </Sheet>
  );
}
