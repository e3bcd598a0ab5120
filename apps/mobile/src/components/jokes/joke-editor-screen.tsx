import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestoredDraftNotice } from '@/components/drafts/restored-draft-notice';
import { useUnsavedChangesDialog } from '@/components/drafts/unsaved-changes-dialog';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { StackHeader } from '@/components/navigation/stack-header';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Separator } from '@/components/ui/separator';
import { SPACING } from '@/constants/theme';
import { useJokeForm } from '@/hooks/jokes/use-joke-form';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

import { DeleteJokeButton } from './delete-joke-button';
import { JokeHistoryCard } from './history/joke-history-card';
import { JokeAttributeFields } from './joke-attribute-fields';
import { JokeNotesMessage } from './joke-notes-message';
import { JokeTextInput } from './joke-text-input';
import { JokeTitleField } from './joke-title-field';
import { JokeTopicsField } from './topics/joke-topics-field';

/** `jokeId` is null for a new joke. */
export function JokeEditorScreen({ jokeId }: { jokeId: string | null }): ReactNode {
  const { goBack } = useScreenNavigation();
  const editor = useJokeForm(jokeId, useUnsavedChangesDialog());
  const { control, getValues, setFocus } = editor.form;

  if (editor.isMissing) return <NotFoundScreen title="This bit isn’t here" />;
  return (
    <Screen>
      <StackHeader>
        {jokeId !== null && editor.hasRecord && (
          <DeleteJokeButton jokeId={jokeId} onDeleted={() => editor.discardAndLeave(goBack)} />
        )}
        <Button label="Save" isCompact onPress={() => editor.saveAndLeave(goBack)} />
      </StackHeader>
      <ScreenScrollView>
        <View style={styles.summary}>
          {editor.isDraftRestored && <RestoredDraftNotice />}
          <JokeTitleField control={control} autoFocus={jokeId === null} onSubmit={() => setFocus('notes')} />
          <View style={styles.attributes}>
            <JokeAttributeFields control={control} getNotes={() => getValues('notes')} />
            <JokeTopicsField control={control} />
            <Separator />
          </View>
        </View>
        <JokeTextInput
          control={control}
          name="notes"
          aria-label="Notes"
          placeholder="Premise, punchline, tags…"
          variant="notes"
          textAlignVertical="top"
          style={styles.notes}
        />
        {jokeId !== null && editor.hasRecord && <JokeHistoryCard jokeId={jokeId} control={control} />}
      </ScreenScrollView>
      <JokeNotesMessage control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  attributes: { gap: SPACING.xs },
  // Fills the rest of the page, so that a tap anywhere below the text focuses the input.
  notes: { flexGrow: 1, minHeight: 160 },
});
