import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SPACING } from '@/constants/theme';

const MAX_FORM_WIDTH = 460;
// Keeps the field's error message and the submit button above the keyboard.
const CARET_CLEARANCE = 130;

interface SignInLayoutProps {
  title: string;
  message: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, message, children }: SignInLayoutProps): ReactNode {
  return (
    <ScreenScrollView bottomOffset={CARET_CLEARANCE}>
      <View style={styles.form}>
        <View style={styles.introduction}>
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
          <AppText color="foregroundMuted">{message}</AppText>
        </View>
        {children}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: 'center', gap: SPACING.lg, width: '100%', maxWidth: MAX_FORM_WIDTH, paddingTop: SPACING.xl },
  introduction: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
