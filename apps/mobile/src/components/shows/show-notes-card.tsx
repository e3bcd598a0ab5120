import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { truncateText } from '@/lib/text';

const MAX_COLLAPSED_LENGTH = 280;

export function ShowNotesCard({ notes }: { notes: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedNotes = truncateText(notes, MAX_COLLAPSED_LENGTH);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="secondaryStrong" color="foregroundMuted">
        Notes
      </AppText>
      <AppText variant="notes" selectable>
        {isExpanded ? notes : collapsedNotes}
      </AppText>
      {collapsedNotes !== notes && (
        <TextButton
          label={isExpanded ? 'Read less' : 'Read more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  toggle: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
