import type { LengthMode, SetList } from '@setlight/schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SegmentedControl, type SelectOption } from '@/components/ui/segmented-control';
import { TextButton } from '@/components/ui/text-button';
import { GUTTER, SPACING } from '@/constants/theme';
import type { SetListItemSummary } from '@/data/set-lists/set-list-queries';
import { useEditorLayout } from '@/hooks/set-lists/use-editor-layout';
import { formatDuration } from '@/lib/duration';
import { calculateSetLengthSec, describeTargetDifference, formatItemCounts } from '@/lib/set-lists/set-length';

import { SetLengthValue } from './set-length-value';
import { SetTimeline } from './set-timeline';
import { TargetDifferenceBadge } from './target-difference-badge';
import { useLengthSheets } from './use-length-sheets';

const LENGTH_MODE_OPTIONS: SelectOption<LengthMode>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'manual', label: 'Manual' },
];

interface SetLengthCardProps {
  setList: SetList;
  items: SetListItemSummary[];
  /** Replaces the item counts where the card is too narrow for both. */
  venueButton: ReactNode;
}

export function SetLengthCard({ setList, items, venueButton }: SetLengthCardProps): ReactNode {
  const { lengthMode, targetLengthSec } = setList;
  const lengthSec = calculateSetLengthSec(setList, items);
  const { isSideBySide, isCompactHeight } = useEditorLayout();
  const { selectLengthMode, editManualLength, editTargetLength } = useLengthSheets(setList, lengthSec);

  const lengthValue = (
    <SetLengthValue
      lengthSec={lengthSec}
      isCompact={isCompactHeight}
      onEdit={lengthMode === 'manual' ? editManualLength : undefined}
    />
  );
  const modeControl = (
    <SegmentedControl
      label="Length mode"
      options={LENGTH_MODE_OPTIONS}
      value={lengthMode}
      onChange={selectLengthMode}
    />
  );
  const differenceBadge = targetLengthSec !== null && (
    <View accessible aria-label={describeTargetDifference(lengthSec - targetLengthSec)}>
      <TargetDifferenceBadge differenceSec={lengthSec - targetLengthSec} />
    </View>
  );
  const timeline = <SetTimeline items={items} targetLengthSec={targetLengthSec} isAnimated />;
  const itemCounts = (
    <AppText variant="secondary" color="foregroundMuted" style={{ flexShrink: venueButton ? 0 : 1 }}>
      {formatItemCounts(items)}
    </AppText>
  );
  const targetLabel = targetLengthSec === null ? 'Set a target' : `Target ${formatDuration(targetLengthSec)}`;
  const targetButton = <TextButton label={targetLabel} onPress={editTargetLength} />;

  if (isSideBySide && isCompactHeight) {
    return (
      <Card style={[styles.card, styles.row, styles.singleRowCard]}>
        {lengthValue}
        {differenceBadge}
        <View style={styles.flexible}>
          {timeline}
          {!venueButton && itemCounts}
        </View>
        {venueButton && <View style={styles.flexible}>{venueButton}</View>}
        {targetButton}
        {modeControl}
      </Card>
    );
  }

  return (
    <Card style={[styles.card, isCompactHeight && styles.compactCard]}>
      <View style={[styles.row, styles.lengthRow]}>
        <View style={styles.row}>
          {lengthValue}
          {isSideBySide && differenceBadge}
        </View>
        {modeControl}
      </View>
      <View style={styles.row}>
        <View style={styles.flexible}>{timeline}</View>
        {!isSideBySide && differenceBadge}
      </View>
      <View style={styles.row}>
        {(isSideBySide || !venueButton) && itemCounts}
        {venueButton}
        {targetButton}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: SPACING.sm, paddingTop: SPACING.md, paddingBottom: 0 },
  compactCard: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  singleRowCard: { columnGap: SPACING.md, paddingTop: 6, paddingBottom: 6, paddingRight: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.sm },
  lengthRow: { flexWrap: 'wrap', columnGap: 0, marginBottom: SPACING.sm, marginRight: -SPACING.xs },
  flexible: { flex: 1 },
});
