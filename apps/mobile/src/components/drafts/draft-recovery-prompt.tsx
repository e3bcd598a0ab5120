import { router, usePathname, type Href } from 'expo-router';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { Sheet } from '@/components/ui/sheet';
import type { Draft } from '@/data/drafts/draft-repository';
import { useDraftsAtLaunch } from '@/hooks/drafts/use-drafts-at-launch';
import { useCloseSheet, useOpenSheet } from '@/hooks/ui/use-sheet';
import { truncateText } from '@/lib/text';

const MAX_LABEL_LENGTH = 60;

const ROW_CONTENT = {
  joke: { icon: NotebookPen, iconTint: 'blue', description: 'Unsaved bit' },
  show: { icon: MicVocal, iconTint: 'purple', description: 'Unsaved show' },
} as const;

function getEditorHref({ recordType, recordId }: Draft): Href {
  if (recordType === 'joke') return recordId === null ? '/jokes/new' : `/jokes/${recordId}`;
  return recordId === null ? '/shows/new' : `/shows/${recordId}/edit`;
}

function DraftRecoverySheet({ drafts }: { drafts: Draft[] }): ReactNode {
  const closeSheet = useCloseSheet();

  function openEditor(draft: Draft): void {
    closeSheet();
    router.push(getEditorHref(draft));
  }

  return (
    <Sheet
      title="Pick up where you left off?"
      message="Setlight closed before you saved, and kept what you wrote."
      footer={<Button label="Not now" variant="secondary" onPress={closeSheet} />}
    >
      <ListGroup>
        {drafts.map((draft) => (
          <ButtonRow
            key={`${draft.recordType}/${draft.recordId}`}
            {...ROW_CONTENT[draft.recordType]}
            label={truncateText(draft.label.trim(), MAX_LABEL_LENGTH) || 'Untitled'}
            onPress={() => openEditor(draft)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

/** Lists the stored drafts at launch, except one whose editor a deep link has already opened. */
export function DraftRecoveryPrompt(): ReactNode {
  const openSheet = useOpenSheet();
  const pathname = usePathname();

  useDraftsAtLaunch((drafts) => {
    const offeredDrafts = drafts.filter((draft) => getEditorHref(draft) !== pathname);
    if (offeredDrafts.length > 0) openSheet(<DraftRecoverySheet drafts={offeredDrafts} />);
  });
  return null;
}
