import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface ControlledTextFieldProps<TValues extends FieldValues, TOutput> extends TextFieldProps {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function ControlledTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...props
}: ControlledTextFieldProps<TValues, TOutput>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}
