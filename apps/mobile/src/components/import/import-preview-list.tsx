import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ESTIMATED_JOKE_ROW_HEIGHT } from '@/components/jokes/joke-row';
import { Button } from '@/components/ui/button';
import { Separator } from '@/components/ui/separator';
import { VirtualList } from '@/components/ui/virtual-list';
import { GUTTER, SPACING } from '@/constants/theme';
import { useImportJokes } from '@/hooks/import/use-import-mutations';
import type { ImportInput, ImportSession } from '@/hooks/import/use-import-session';
import { playSelectionFeedback } from '@/hooks/ui/haptics';
import type { ImportCandidate } from '@/lib/import/import-preview';
import { formatCount } from '@/lib/text';

import { ImportCandidateRow } from './import-candidate-row';
import { ImportPreviewHeader, type CandidateFilter } from './import-preview-header';

interface ImportPreviewListProps {
  session: ImportSession;
  input: ImportInput;
  onImported: () => void;
}

export function ImportPreviewList({ session, input, onImported }: ImportPreviewListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const importMutation = useImportJokes(onImported);
  const [filter, setFilter] = useState<CandidateFilter>('all');

  const { preview, selection, isParsing } = session;
  const flaggedCandidates = preview.candidates.filter(
    ({ isDuplicate, problems }) => isDuplicate || problems.length > 0,
  );
  const isUnitMissing = preview.ambiguousDuration !== null && input.options.durationUnit === null;
  // Stays true while the screen closes, so that a second tap cannot import again.
  const isImporting = importMutation.isPending || importMutation.isSuccess;

  function toggleCandidate(candidate: ImportCandidate): void {
    playSelectionFeedback();
    const newSelection = new Set(selection);
    if (selection.has(candidate)) newSelection.delete(candidate);
    else newSelection.add(candidate);
    session.setSelection(newSelection);
  }

  function importSelection(): void {
    importMutation.mutate(preview.candidates.filter((candidate) => selection.has(candidate)).map(({ joke }) => joke));
  }

  function getButtonLabel(): string {
    if (isParsing) return 'Reading…';
    if (isUnitMissing) return 'Choose minutes or seconds';
    const countLabel = formatCount(selection.size, 'bit');
    return isImporting ? `Importing ${countLabel}…` : `Import ${countLabel}`;
  }

  return (
    <>
      <VirtualList
        data={filter === 'flagged' && flaggedCandidates.length > 0 ? flaggedCandidates : preview.candidates}
        extraData={selection}
        estimatedItemSize={ESTIMATED_JOKE_ROW_HEIGHT}
        ListHeaderComponent={
          <ImportPreviewHeader
            session={session}
            input={input}
            flaggedCount={flaggedCandidates.length}
            filter={filter}
            onFilterChange={setFilter}
          />
        }
        renderItem={({ item }) => (
          <ImportCandidateRow
            candidate={item}
            isSelected={selection.has(item)}
            onToggle={() => toggleCandidate(item)}
          />
        )}
      />
      <Separator />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
        {session.error && !isParsing ? (
          <Button label="Start again" variant="secondary" onPress={session.closePreview} />
        ) : (
          <Button
            label={getButtonLabel()}
            isBusy={isParsing || isImporting}
            disabled={isUnitMissing || selection.size === 0}
            onPress={importSelection}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.md },
});
