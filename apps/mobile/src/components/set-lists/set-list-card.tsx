import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SPACING } from '@/constants/theme';
import type { SetListSummary } from '@/data/set-lists/set-list-queries';
import { formatDuration } from '@/lib/duration';
import { calculateSetLengthSec, describeTargetDifference, formatItemCounts } from '@/lib/set-lists/set-length';

import { SetTimeline } from './set-timeline';
import { TargetDifferenceBadge } from './target-difference-badge';

// Enough to fill one line of the widest card.
const MAX_PREVIEW_TITLE_COUNT = 12;

interface SetListCardProps {
  setList: SetListSummary;
  dragHandle?: ReactNode;
  onOpen: (setList: SetListSummary) => void;
}

export function SetListCard({ setList, dragHandle, onOpen }: SetListCardProps): ReactNode {
  const { name, jokes, targetLengthSec } = setList;
  const lengthSec = calculateSetLengthSec(setList, jokes);
  const countText = formatItemCounts(jokes);
  const titles = jokes.slice(0, MAX_PREVIEW_TITLE_COUNT).map((joke) => joke.title);
  const labelParts = [name, countText, formatDuration(lengthSec)];
  if (targetLengthSec !== null) labelParts.push(describeTargetDifference(lengthSec - targetLengthSec));

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={labelParts.join(', ')}
        onPress={() => onOpen(setList)}
        style={[styles.content, Boolean(dragHandle) && styles.contentBesideHandle]}
      >
        <View style={[styles.row, styles.heading]}>
          <AppText variant="heading" numberOfLines={2} style={styles.flexible}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatDuration(lengthSec)}
          </AppText>
          {targetLengthSec !== null && (
            <AppText color="foregroundMuted" isTabular>{`/ ${formatDuration(targetLengthSec)}`}</AppText>
          )}
        </View>
        <View style={[styles.row, styles.details]}>
          <AppText variant="secondary" color="foregroundMuted" numberOfLines={1} style={styles.flexible}>
            {titles.length === 0 ? countText : `${countText} · ${titles.join(', ')}`}
          </AppText>
          {targetLengthSec !== null && <TargetDifferenceBadge differenceSec={lengthSec - targetLengthSec} />}
        </View>
        <SetTimeline items={jokes} targetLengthSec={targetLengthSec} />
      </Touchable>
      {dragHandle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, marginHorizontal: GUTTER, marginVertical: 6 },
  content: { flex: 1, gap: SPACING.xxs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  contentBesideHandle: { paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { alignItems: 'baseline' },
  details: { marginBottom: SPACING.xs },
  flexible: { flex: 1 },
});
