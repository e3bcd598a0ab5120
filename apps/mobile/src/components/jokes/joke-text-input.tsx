import type { JokeInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { AppTextInput, type AppTextInputProps } from '@/components/ui/app-text-input';

interface JokeTextInputProps extends AppTextInputProps {
  control: Control<JokeInput>;
  name: 'title' | 'notes';
}

/** A frameless input that grows with its text. */
export function JokeTextInput({ control, name, ...props }: JokeTextInputProps): ReactNode {
  // The notes can supply the title, so a change to either revalidates it.
  const { ref, value, onChange } = useController({ control, name, rules: { deps: 'title' } }).field;
  return <AppTextInput ref={ref} value={value} onChangeText={onChange} multiline scrollEnabled={false} {...props} />;
}
