import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { StackHeader } from '@/components/navigation/stack-header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useDeleteSetList, useSetList } from '@/hooks/set-lists/use-set-lists';
import { useToaster } from '@/hooks/ui/use-toaster';

import { SetListEditor } from './set-list-editor';

export function SetListEditorScreen({ setListId }: { setListId: string }): ReactNode {
  const { goBack } = useScreenNavigation();
  const { displayToast } = useToaster();
  const setListQuery = useSetList(setListId);
  const deleteMutation = useDeleteSetList();
  const isMissing = setListQuery.data === null || Boolean(setListQuery.data?.deletedAt);

  function handleDeleted(): void {
    goBack();
    displayToast({ tone: 'success', message: 'Moved the set list to Trash.' });
  }

  function deleteSetList(): void {
    deleteMutation.mutate(setListId, { onSuccess: handleDeleted });
  }

  // A set list that was deleted here stays visible during the closing transition.
  if (isMissing && !deleteMutation.isSuccess) return <NotFoundScreen title="This set list isn’t here" />;

  return (
    <Screen isFullWidth>
      {!setListQuery.data && <StackHeader />}
      <QueryContent query={setListQuery}>
        {(setList) => setList && <SetListEditor setList={setList} onDelete={deleteSetList} />}
      </QueryContent>
    </Screen>
  );
}
