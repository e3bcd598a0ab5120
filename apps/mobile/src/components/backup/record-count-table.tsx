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

const BACKUP_LABELS = { localHeading: 'Here', snapshotHeading: 'Backup', snapshotPhrase: 'in the backup' };
const UNDO_LABELS = { localHeading: 'Now', snapshotHeading: 'Then', snapshotPhrase: 'then' };

interface RecordCountTableProps {
  candidate: RestoreCandidate;
  /** The side whose records remain after the confirmation. */
  emphasizedSide?: 'local' | 'snapshot';
}

function CountCell({ text, isEmphasized = false }: { text: string; isEmphasized?: boolean }): ReactNode {
  return (
    <AppText
      variant={isEmphasized ? 'bodyStrong' : 'body'}
      color={isEmphasized ? 'foreground' : 'foregroundMuted'}
      isTabular
      style={styles.count}
    >
      {text}
    </AppText>
  );
}

export function RecordCountTable({ candidate, emphasizedSide = 'snapshot' }: RecordCountTableProps): ReactNode {
  const { localHeading, snapshotHeading, snapshotPhrase } = candidate.isUndo ? UNDO_LABELS : BACKUP_LABELS;
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <View style={styles.label} />
        <CountCell text={localHeading} />
        <CountCell text={snapshotHeading} />
      </View>
      {ROWS.map(({ key, label }) => {
        const localCount = formatInteger(candidate.localCounts[key]);
        const snapshotCount = formatInteger(candidate.snapshotCounts[key]);
        return (
          <Fragment key={key}>
            <Separator />
            <View
              accessible
              aria-label={`${label}: ${localCount} ${localHeading.toLowerCase()}, ${snapshotCount} ${snapshotPhrase}`}
              style={styles.row}
            >
              <AppText style={styles.label}>{label}</AppText>
              <CountCell text={localCount} isEmphasized={emphasizedSide === 'local'} />
              <CountCell text={snapshotCount} isEmphasized={emphasizedSide === 'snapshot'} />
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
