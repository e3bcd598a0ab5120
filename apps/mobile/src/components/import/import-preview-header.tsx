import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertCard } from '@/components/ui/alert-card';
import { AppText } from '@/components/ui/app-text';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextButton } from '@/components/ui/text-button';
import { GUTTER, SPACING } from '@/constants/theme';
import type { ImportInput, ImportSession } from '@/hooks/import/use-import-session';
import { formatCount, formatInteger } from '@/lib/text';

import { ImportOptionFields } from './import-option-fields';

const MAX_VISIBLE_NOTICE_COUNT = 5;

export type CandidateFilter = 'all' | 'flagged';

interface ImportPreviewHeaderProps {
  session: ImportSession;
  input: ImportInput;
  flaggedCount: number;
  filter: CandidateFilter;
  onFilterChange: (filter: CandidateFilter) => void;
}

function formatNotices(notices: string[]): string {
  const text = notices.slice(0, MAX_VISIBLE_NOTICE_COUNT).join('\n');
  const hiddenCount = notices.length - MAX_VISIBLE_NOTICE_COUNT;
  return hiddenCount > 0 ? `${text}\nAnd ${formatInteger(hiddenCount)} more like these.` : text;
}

export function ImportPreviewHeader({
  session,
  input,
  flaggedCount,
  filter,
  onFilterChange,
}: ImportPreviewHeaderProps): ReactNode {
  const { preview, selection, error } = session;
  const { candidates, notices, ambiguousDuration } = preview;
  const validCandidates = candidates.filter((candidate) => candidate.isValid);
  const isAllSelected = selection.size === validCandidates.length;
  const filterOptions = [
    { value: 'all', label: `All ${formatInteger(candidates.length)}` },
    { value: 'flagged', label: `Worth a look ${formatInteger(flaggedCount)}` },
  ] as const;

  return (
    <View style={styles.header}>
      <ImportOptionFields input={input} ambiguousDuration={ambiguousDuration} onChange={session.previewInput} />
      {error && <AlertCard icon={FileX} tone="error" title={error.title} message={error.message} />}
      {candidates.length > 0 && (
        <View>
          <View style={styles.summary}>
            <AppText role="heading" variant="heading" style={styles.count}>
              {`${formatCount(candidates.length, 'bit')} found`}
            </AppText>
            <TextButton
              label={isAllSelected ? 'Select none' : 'Select all'}
              onPress={() => session.setSelection(new Set(isAllSelected ? [] : validCandidates))}
            />
          </View>
          {notices.length > 0 && (
            <AppText variant="secondary" color="foregroundMuted">
              {formatNotices(notices)}
            </AppText>
          )}
        </View>
      )}
      {flaggedCount > 0 && flaggedCount < candidates.length && (
        <SegmentedControl label="Filter bits" options={filterOptions} value={filter} onChange={onFilterChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  count: { flex: 1 },
});
