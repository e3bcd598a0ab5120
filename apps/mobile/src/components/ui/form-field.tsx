import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './app-text';

interface FormFieldProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Draws `label` above a control. The control carries its own accessible label. */
export function FormField({ label, style, children }: FormFieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="secondaryStrong" color="foregroundMuted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
