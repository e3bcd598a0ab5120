import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { GUTTER, SPACING } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

interface StackHeaderProps {
  /** A string is drawn as the heading; an element, such as an input, is drawn as it is. */
  title?: ReactNode;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

export function StackHeader({ title, children }: StackHeaderProps): ReactNode {
  const { goBack } = useScreenNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="sheetTitle" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
});
