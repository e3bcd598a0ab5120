import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RestoredDraftNotice } from '@/components/drafts/restored-draft-notice';
import { useUnsavedChangesDialog } from '@/components/drafts/unsaved-changes-dialog';
import { StackHeader } from '@/components/navigation/stack-header';
import { Button } from '@/components/ui/button';
import { ControlledTextField } from '@/components/ui/controlled-text-field';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SPACING } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useShowForm, type ShowFormOptions } from '@/hooks/shows/use-show-form';

import { LocationFields } from './location-fields';
import { NewShowStageButtons } from './new-show-stage-buttons';
import { SetListField } from './set-list-field';
import { ShowDateField } from './show-date-field';
import { ShowNotFoundScreen } from './show-not-found-screen';
import { VenueField } from './venue-field';

interface ShowEditorScreenProps extends ShowFormOptions {
  autoFocusField?: 'venueName' | 'notes';
}

export function ShowEditorScreen({ showId, sourceShowId, autoFocusField }: ShowEditorScreenProps): ReactNode {
  const { replaceScreen, goBack } = useScreenNavigation();
  const editor = useShowForm({ showId, sourceShowId }, useUnsavedChangesDialog());
  const { control } = editor.form;
  const isNew = showId === null;

  function openShow(id: string): void {
    replaceScreen(`/shows/${id}`);
  }

  if (editor.isMissing) return <ShowNotFoundScreen />;
  return (
    <Screen>
      <StackHeader title={isNew ? 'New show' : 'Edit show'}>
        <Button label="Save" isCompact onPress={() => editor.saveAndLeave(editor.hasRecord ? goBack : openShow)} />
      </StackHeader>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {editor.isDraftRestored && <RestoredDraftNotice />}
        {!editor.hasRecord && <NewShowStageButtons editor={editor} />}
        <VenueField form={editor.form} autoFocus={autoFocusField === 'venueName'} />
        <LocationFields control={control} />
        <ShowDateField control={control} />
        <SetListField control={control} />
        <ControlledTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="The room, the crowd, what to try next time"
          autoFocus={autoFocusField === 'notes'}
          multiline
          scrollEnabled={false}
          style={styles.notes}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  notes: { minHeight: 132 },
});
