import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';
import { formatDuration } from '@/lib/duration';
import { isJokeDeleted } from '@/lib/shows/show-status';

/** Formats as "at 2:44 · Deleted", without the parts that do not apply. */
export function describePerformedJoke(performedJoke: PerformedJokeSummary): string {
  const parts = [];
  if (performedJoke.startSec !== null) parts.push(`at ${formatDuration(performedJoke.startSec)}`);
  if (isJokeDeleted(performedJoke)) parts.push('Deleted');
  return parts.join(' · ');
}

interface PerformedJokeLabelProps {
  performedJoke: PerformedJokeSummary;
  isPlaying?: boolean;
}

export function PerformedJokeLabel({ performedJoke, isPlaying = false }: PerformedJokeLabelProps): ReactNode {
  const description = describePerformedJoke(performedJoke);
  return (
    <>
      <AppText variant="bodyStrong" color={isPlaying ? 'link' : 'foreground'} numberOfLines={2} style={styles.title}>
        {performedJoke.title}
      </AppText>
      {description !== '' && (
        <View style={styles.description}>
          <AppText variant="secondary" color="foregroundMuted" isTabular style={styles.descriptionText}>
            {description}
          </AppText>
          {isPlaying && <Icon icon={Volume2} color="link" size={15} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Condensed, because the title shares its line with the ratings.
  title: { fontSize: 15, lineHeight: 20, letterSpacing: -0.3 },
  description: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  descriptionText: { flexShrink: 1 },
});
