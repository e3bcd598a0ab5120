import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { OptionButton, OptionButtonGroup } from '@/components/ui/option-button';
import { SPACING } from '@/constants/theme';
import type { ImportInput } from '@/hooks/import/use-import-session';
import { listSplitModes, type ImportOptions, type SplitMode } from '@/lib/import/import-preview';

const SPLIT_MODE_LABELS: Record<SplitMode, string> = {
  rows: 'Table rows',
  blankLines: 'Blank lines',
  headings: 'Headings and dividers',
  lines: 'Every line',
  files: 'One bit per file',
};

const UNIT_OPTIONS = [
  { durationUnit: 'minutes', label: 'Minutes' },
  { durationUnit: 'seconds', label: 'Seconds' },
] as const;

interface ImportOptionFieldsProps {
  input: ImportInput;
  ambiguousDuration: string | null;
  onChange: (input: ImportInput) => void;
}

export function ImportOptionFields({ input, ambiguousDuration, onChange }: ImportOptionFieldsProps): ReactNode {
  const { sources, options } = input;
  const splitModes = listSplitModes(sources);

  function changeOptions(changes: Partial<ImportOptions>): void {
    onChange({ sources, options: { ...options, ...changes } });
  }

  return (
    <>
      {splitModes.length > 1 && (
        <FormField label="Split into bits at">
          <OptionButtonGroup>
            {splitModes.map((splitMode) => (
              <OptionButton
                key={splitMode}
                label={splitMode === 'files' && sources.length === 1 ? 'Don’t split' : SPLIT_MODE_LABELS[splitMode]}
                isSelected={splitMode === options.splitMode}
                onPress={() => changeOptions({ splitMode })}
              />
            ))}
          </OptionButtonGroup>
        </FormField>
      )}
      {ambiguousDuration !== null && (
        <Card style={styles.question}>
          <AppText role="heading" variant="heading">{`Is “${ambiguousDuration}” minutes or seconds?`}</AppText>
          <AppText variant="secondary" color="foregroundMuted">
            This goes for every length like it.
          </AppText>
          <OptionButtonGroup>
            {UNIT_OPTIONS.map(({ durationUnit, label }) => (
              <OptionButton
                key={durationUnit}
                label={label}
                isSelected={durationUnit === options.durationUnit}
                onPress={() => changeOptions({ durationUnit })}
              />
            ))}
          </OptionButtonGroup>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
