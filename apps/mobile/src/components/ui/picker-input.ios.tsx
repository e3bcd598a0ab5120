import { useState, type ReactNode } from 'react';

import { useCloseSheet, useOpenSheet } from '@/hooks/ui/use-sheet';

import { OptionPicker } from './option-picker';
import { getSelectedLabel, PickerValue, type PickerInputProps } from './picker-value';
import { Sheet } from './sheet';
import { SheetActions } from './sheet-actions';
import { Touchable } from './touchable';

/** A field that opens the system's wheel in a sheet, because the wheel is too tall for a form. */
export function PickerInput(props: PickerInputProps): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <Touchable
      aria-label={props.label}
      aria-valuetext={getSelectedLabel(props)}
      onPress={() => openSheet(<PickerSheet {...props} />)}
    >
      <PickerValue options={props.options} value={props.value} />
    </Touchable>
  );
}

function PickerSheet({ label, options, value, onChange }: PickerInputProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [selectedValue, setSelectedValue] = useState(value);

  function handleConfirm(): void {
    closeSheet();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label} footer={<SheetActions confirmLabel="Done" onConfirm={handleConfirm} />}>
      <OptionPicker label={label} options={options} value={selectedValue} onChange={setSelectedValue} />
    </Sheet>
  );
}
