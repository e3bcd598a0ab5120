import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';
import { createStylesHook } from '@/hooks/ui/use-theme';
import { formatDuration } from '@/lib/duration';

interface PerformedJokeRowProps {
  performedJoke: PerformedJokeSummary;
  onOpenJoke: () => void;
}

export function PerformedJokeRow({ performedJoke, onOpenJoke }: PerformedJokeRowProps): ReactNode {
  const styles = useStyles();
  const { title, position, startSec, jokeDurationSec } = performedJoke;
  const isJokeDeleted = jokeDurationSec === null;
  const startLabel = startSec === null ? null : `at ${formatDuration(startSec)}`;

  const content = (
    <>
      <AppText variant="secondary" color="foregroundMuted" isTabular style={styles.position}>
        {position + 1}
      </AppText>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {startLabel !== null && (
          <AppText variant="secondary" color="foregroundMuted" isTabular>
            {startLabel}
          </AppText>
        )}
      </View>
    </>
  );

  if (isJokeDeleted) {
    return (
      <View accessible style={styles.row}>
        {content}
        <Badge label="Deleted" />
      </View>
    );
  }

  return (
    <Touchable aria-label={[title, startLabel].filter(Boolean).join(', ')} onPress={onOpenJoke} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="foregroundMuted" size={18} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  position: { minWidth: 20 },
  text: { flex: 1 },
}));
