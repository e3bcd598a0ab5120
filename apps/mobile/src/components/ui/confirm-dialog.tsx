import type { ReactNode } from 'react';

import { useCloseSheet } from '@/hooks/ui/use-sheet';

import { Sheet } from './sheet';
import { SheetActions, type SheetActionsProps } from './sheet-actions';

interface ConfirmDialogProps extends Omit<SheetActionsProps, 'isBusy'> {
  title: string;
  /** Names what will be lost. */
  message: string;
  children?: ReactNode;
}

export function ConfirmDialog({ title, message, children, onConfirm, ...actionProps }: ConfirmDialogProps): ReactNode {
  const closeSheet = useCloseSheet();

  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      message={message}
      onDismiss={actionProps.onCancel}
      footer={<SheetActions {...actionProps} onConfirm={handleConfirm} />}
    >
      {children}
    </Sheet>
  );
}
