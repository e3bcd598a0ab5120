import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { joinDurationFields, splitDuration } from '@/lib/duration-fields';

import { AppText } from './app-text';
import { Button } from './button';
import { DurationFieldInput } from './duration-field-input';
import { DurationPresets } from './duration-presets';
import { DurationStopwatch } from './duration-stopwatch';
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
  /** Offers a stopwatch. This text replaces the pickers while it runs. */
  stopwatchText?: string;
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
  stopwatchText,
  onConfirm,
  clearAction,
}: DurationSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [fields, setFields] = useState(() => splitDuration(initialSec, maxSec));
  const [isTyped, setIsTyped] = useState(false);
  const [isStopwatchRunning, setIsStopwatchRunning] = useState(false);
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

  const fieldInputs = (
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
  );

  const footer = (
    <>
      {isStopwatchRunning && (
        <DurationStopwatch onTick={(elapsedSec) => setFields(splitDuration(elapsedSec, maxSec))} />
      )}
      {stopwatchText !== undefined && !isTyped && (
        <Button
          label={isStopwatchRunning ? 'Stop' : 'Start the stopwatch'}
          icon={isStopwatchRunning ? Square : Timer}
          isIconFilled={isStopwatchRunning}
          variant={isStopwatchRunning ? 'destructive' : 'secondary'}
          onPress={() => setIsStopwatchRunning(!isStopwatchRunning)}
        />
      )}
      <SheetActions confirmLabel="Done" onConfirm={() => confirmDuration(durationSec)} />
    </>
  );

  return (
    <Sheet title={title} message={message} footer={footer} isDismissible={!isStopwatchRunning}>
      {presetMinutes && (
        <DurationPresets presetMinutes={presetMinutes} selectedSec={durationSec} onSelect={confirmDuration} />
      )}
      {isStopwatchRunning ? <AppText variant="notes">{stopwatchText}</AppText> : fieldInputs}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
});
