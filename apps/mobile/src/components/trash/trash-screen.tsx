import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/navigation/stack-header';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { VirtualList } from '@/components/ui/virtual-list';
import { GUTTER, SPACING } from '@/constants/theme';
import type { TrashItem } from '@/data/trash/trash-queries';
import { usePurgeTrashItems, useTrashItems, useUndeleteTrashItem } from '@/hooks/trash/use-trash';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { useToaster } from '@/hooks/ui/use-toaster';

import { TrashRow } from './trash-row';
import { describeBulkPurge, describeItemPurge } from './trash-text';

const ESTIMATED_ROW_HEIGHT = 100;
const RETENTION_MESSAGE = 'Deleted bits, set lists and shows stay here until you delete them forever.';

export function TrashScreen(): ReactNode {
  const itemsQuery = useTrashItems();
  const undeleteMutation = useUndeleteTrashItem();
  const purgeMutation = usePurgeTrashItems();
  const openSheet = useOpenSheet();
  const { displayToast } = useToaster();
  const items = itemsQuery.data ?? [];

  function undeleteItem(item: TrashItem): void {
    undeleteMutation.mutate(item, {
      onSuccess: () => displayToast({ tone: 'success', message: `Put back “${item.title}”` }),
    });
  }

  function confirmPurge(purgedItems: TrashItem[], title: string, message: string): void {
    openSheet(
      <ConfirmDialog
        title={title}
        message={message}
        confirmLabel="Delete forever"
        isDestructive
        onConfirm={() => purgeMutation.mutate(purgedItems)}
      />,
    );
  }

  function confirmItemPurge(item: TrashItem): void {
    confirmPurge([item], 'Delete this forever?', describeItemPurge(item));
  }

  function confirmBulkPurge(): void {
    confirmPurge(items, 'Empty Trash?', describeBulkPurge(items));
  }

  function renderItems(): ReactNode {
    if (items.length === 0) return <EmptyState icon={Trash} title="Trash is empty" message={RETENTION_MESSAGE} />;
    return (
      <VirtualList
        data={items}
        // Undeleting moves the next item into the tapped row. Keyed by index, that row ignores a second tap.
        keyExtractor={(_item, index) => String(index)}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={
          <View style={styles.message}>
            <AppText variant="secondary" color="foregroundMuted">
              {RETENTION_MESSAGE}
            </AppText>
          </View>
        }
        renderItem={({ item }) => <TrashRow item={item} onUndelete={undeleteItem} onPurge={confirmItemPurge} />}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Trash">
        {items.length > 0 && (
          <Button
            label="Empty"
            aria-label="Empty Trash"
            variant="secondary"
            isCompact
            isBusy={purgeMutation.isPending}
            onPress={confirmBulkPurge}
          />
        )}
      </StackHeader>
      <QueryContent query={itemsQuery}>{renderItems}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
