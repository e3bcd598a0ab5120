import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Separator } from '@/components/ui/separator';
import { SPACING } from '@/constants/theme';
import type { RestoreCandidate } from '@/data/backup/restore-workflow';
import { formatInteger } from '@/lib/text';

const ROWS = [
  { key: 'jokeCount', label: 'Jokes' },
  { key: 'setListCount', label: 'Set lists' },
  { key: 'showCount', label: 'Shows' },
] as const;

export function RecordCountTable({ candidate }: { candidate: RestoreCandidate }): ReactNode {
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <View style={styles.label} />
        <AppText color="foregroundMuted" style={styles.count}>
          Here
        </AppText>
        <AppText color="foregroundMuted" style={styles.count}>
          Backup
        </AppText>
      </View>
      {ROWS.map(({ key, label }) => {
        const localCount = formatInteger(candidate.localCounts[key]);
        const snapshotCount = formatInteger(candidate.snapshotCounts[key]);
        return (
          <Fragment key={key}>
            <Separator />
            <View
              accessible
              aria-label={`${label}: ${localCount} here, ${snapshotCount} in the backup`}
              style={styles.row}
            >
              <AppText style={styles.label}>{label}</AppText>
              <AppText color="foregroundMuted" isTabular style={styles.count}>
                {localCount}
              </AppText>
              <AppText variant="bodyStrong" isTabular style={styles.count}>
                {snapshotCount}
              </AppText>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  headerRow: { paddingTop: 0 },
  label: { flex: 3 },
  count: { flex: 2, textAlign: 'right' },
});
