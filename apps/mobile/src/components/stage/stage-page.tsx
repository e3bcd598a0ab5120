import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { GUTTER, SPACING } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/navigation/use-android-back-button';

/** The frame of a view before or after a performance. Android's Back button does what Close does. */
export function StagePage({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  useAndroidBackButton(onClose);
  return (
    <Screen>
      <IconButton icon={X} label="Close" onPress={onClose} style={styles.closeButton} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
});
