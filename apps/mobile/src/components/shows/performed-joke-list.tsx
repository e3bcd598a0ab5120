import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { formatCount } from '@/lib/text';

import { PerformedJokeRow } from './performed-joke-row';
import { SectionHeading } from './section-heading';

export function PerformedJokeList({ show }: { show: ShowDetail }): ReactNode {
  const { pushScreen } = useScreenNavigation();

  if (show.performedJokes.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <AppText color="foregroundMuted" style={styles.emptyMessage}>
          No bits in this show yet. Pick a set list to keep track of what this room heard.
        </AppText>
        <Button
          label="Pick a set list"
          variant="secondary"
          isCompact
          onPress={() => pushScreen(`/shows/${show.id}/edit`)}
        />
      </Card>
    );
  }

  return (
    <View>
      <SectionHeading title="The set" summary={formatCount(show.performedJokes.length, 'bit')} />
      {show.performedJokes.map((performedJoke) => (
        <PerformedJokeRow
          key={performedJoke.id}
          performedJoke={performedJoke}
          onOpenJoke={() => pushScreen(`/jokes/${performedJoke.jokeId}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  emptyMessage: { textAlign: 'center' },
});
