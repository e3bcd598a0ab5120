import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { TextButton } from '@/components/ui/text-button';
import { GUTTER, SPACING } from '@/constants/theme';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { isUpcoming } from '@/lib/shows/show-status';

/** An upcoming show follows its set list, so its jokes are edited there. */
function getEditAction(show: ShowDetail): { label: string; icon: LucideIcon; href: Href } {
  if (!isUpcoming(show)) return { label: 'Add a bit', icon: Plus, href: `/shows/${show.id}/add-jokes` };
  if (show.setListName === null) return { label: 'Pick a set list', icon: ListOrdered, href: `/shows/${show.id}/edit` };
  return { label: 'Edit set list', icon: ListOrdered, href: `/set-lists/${show.setListId}` };
}

export function PerformedJokesHeading({ show }: { show: ShowDetail }): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const { label, icon, href } = getEditAction(show);

  if (show.performedJokes.length === 0) {
    return (
      <Button label={label} icon={icon} variant="secondary" onPress={() => pushScreen(href)} style={styles.button} />
    );
  }
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {isUpcoming(show) ? 'The set' : 'How it went'}
      </AppText>
      <TextButton label={label} onPress={() => pushScreen(href)} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: GUTTER, marginTop: SPACING.xl },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginHorizontal: GUTTER,
    marginTop: SPACING.sm,
  },
});
