import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useCreateSetListFromShow } from '@/hooks/shows/use-performed-joke-mutations';
import { useToaster } from '@/hooks/ui/use-toaster';
import { isJokeDeleted, isUpcoming } from '@/lib/shows/show-status';

export function PerformedJokesActions({ show, onReorder }: { show: ShowDetail; onReorder: () => void }): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const { displayToast } = useToaster();
  const { mutate: createSetList } = useCreateSetListFromShow();
  const canReorder = show.performedJokes.length > 1;
  const hasLiveJoke = !show.performedJokes.every(isJokeDeleted);

  function saveAsSetList(): void {
    createSetList(show.id, {
      onSuccess: (setList) => {
        displayToast({ tone: 'success', message: 'Saved as a new set list' });
        pushScreen(`/set-lists/${setList.id}`);
      },
    });
  }

  if (isUpcoming(show) || show.performedJokes.length === 0) return null;
  return (
    <View style={styles.row}>
      {canReorder && (
        <Button
          label="Reorder"
          icon={ArrowUpDown}
          variant="secondary"
          isCompact
          onPress={onReorder}
          style={styles.button}
        />
      )}
      {hasLiveJoke && (
        <Button
          label="Save as set list"
          icon={ListPlus}
          variant="secondary"
          isCompact
          onPress={saveAsSetList}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
