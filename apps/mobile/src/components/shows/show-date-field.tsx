import type { ShowInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { FieldMessage } from '@/components/ui/field-message';
import { FormField } from '@/components/ui/form-field';
import { useServices } from '@/hooks/platform/use-services';
import { useActiveColorScheme } from '@/hooks/ui/use-theme';

export function ShowDateField({ control }: { control: Control<ShowInput> }): ReactNode {
  const { DateTimeInput } = useServices();
  const colorScheme = useActiveColorScheme();
  const { field, fieldState } = useController({ control, name: 'performedAt' });
  return (
    <FormField label="Date and time">
      <DateTimeInput
        value={new Date(field.value)}
        colorScheme={colorScheme}
        onChange={(date) => field.onChange(date.toISOString())}
      />
      {fieldState.invalid && <FieldMessage errorMessage="Pick another date." />}
    </FormField>
  );
}
