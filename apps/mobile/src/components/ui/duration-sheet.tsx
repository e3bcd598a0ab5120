import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { SECONDS_PER_MINUTE } from '@/lib/duration';
import { joinDurationFields, splitDuration } from '@/lib/duration-fields';

import { DurationFieldInput } from './duration-field-input';
import { OptionButton, OptionButtonGroup } from './option-button';
import { Sheet } from './sheet';
import { SheetActions } from './sheet-actions';
import { TextButton } from './text-button';

interface DurationSheetProps {
  title: string;
  message?: string;
  initialSec: number;
  maxSec: number;
  /** Common values. Tapping one confirms it. */
  presetMinutes?: readonly number[];
  onConfirm: (durationSec: number) => void;
  /** Offered for a duration that is optional. */
  clearAction?: { label: string; onPress: () => void };
}

export function DurationSheet({
  title,
  message,
  initialSec,
  maxSec,
  presetMinutes,
  onConfirm,
  clearAction,
}: DurationSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [fields, setFields] = useState(() => splitDuration(initialSec, maxSec));
  const [isTyped, setIsTyped] = useState(false);
  const durationSec = joinDurationFields(fields);

  function changeFieldText(label: string, text: string): void {
    setFields((currentFields) => currentFields.map((field) => (field.label === label ? { ...field, text } : field)));
  }

  function confirmDuration(confirmedSec: number | null): void {
    if (confirmedSec === null) return;
    closeSheet();
    onConfirm(confirmedSec);
  }

  function clearDuration(): void {
    closeSheet();
    clearAction?.onPress();
  }

  return (
    <Sheet
      title={title}
      message={message}
      footer={<SheetActions confirmLabel="Done" onConfirm={() => confirmDuration(durationSec)} />}
    >
      {presetMinutes && (
        <OptionButtonGroup>
          {presetMinutes.map((minutes) => (
            <OptionButton
              key={minutes}
              label={`${minutes} min`}
              isSelected={durationSec === minutes * SECONDS_PER_MINUTE}
              onPress={() => confirmDuration(minutes * SECONDS_PER_MINUTE)}
            />
          ))}
        </OptionButtonGroup>
      )}
      <View>
        <View style={styles.row}>
          {fields.map((field) => (
            <DurationFieldInput
              key={field.label}
              field={field}
              isTyped={isTyped}
              onChange={(text) => changeFieldText(field.label, text)}
            />
          ))}
        </View>
        <View style={styles.row}>
          <TextButton
            label={isTyped ? 'Pick instead' : 'Type instead'}
            disabled={durationSec === null}
            onPress={() => setIsTyped(!isTyped)}
          />
          {clearAction && <TextButton label={clearAction.label} color="error" onPress={clearDuration} />}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
});
