import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/ui/use-sheet';

import { Button } from './button';

export interface SheetActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Closes the sheet itself, so that it can validate first. */
  onConfirm: () => void;
  onCancel?: () => void;
}

/** The usual footer of a sheet. The buttons stack when their labels do not fit side by side. */
export function SheetActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
}: SheetActionsProps): ReactNode {
  const closeSheet = useCloseSheet();

  function handleCancel(): void {
    closeSheet();
    onCancel?.();
  }

  return (
    <View style={styles.row}>
      <Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={handleCancel} style={styles.button} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', columnGap: SPACING.md, rowGap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
