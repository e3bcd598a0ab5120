import { router, usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { useImportSession } from '@/hooks/import/use-import-session';
import { useOpenSheet } from '@/hooks/ui/use-sheet';

import { ImportPreviewList } from './import-preview-list';
import { ImportSourceForm } from './import-source-form';

/** Two steps on one route: the source, then its preview. Going back from the preview returns to the source. */
export function ImportScreen(): ReactNode {
  const session = useImportSession();
  const openSheet = useOpenSheet();
  const [pastedText, setPastedText] = useState('');
  const [isLeaving, setIsLeaving] = useState(false);

  const hasInput = session.input !== null || pastedText.trim() !== '';
  const allowRemoval = usePreventRemove(hasInput && !isLeaving, ({ repeat }) => {
    if (session.input) {
      session.closePreview();
      return;
    }
    openSheet(
      <ConfirmDialog
        title="Discard this text?"
        message="It hasn’t been imported."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setIsLeaving(true);
          repeat();
        }}
      />,
    );
  });

  function openJokesTab(): void {
    setIsLeaving(true);
    allowRemoval();
    router.dismissTo('/');
  }

  if (!session.input) {
    return (
      <Screen>
        <ImportSourceForm session={session} text={pastedText} onChangeText={setPastedText} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title="Check your bits" />
      <ImportPreviewList session={session} input={session.input} onImported={openJokesTab} />
    </Screen>
  );
}
