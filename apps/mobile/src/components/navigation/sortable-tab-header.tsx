import { useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useAndroidBackButton } from '@/hooks/navigation/use-android-back-button';

import { TabHeader } from './tab-header';

interface SortableTabHeaderProps {
  title: string;
  addLabel: string;
  itemCount: number;
  /** The list is in a mode, such as reordering, that Done and Android's Back button end. */
  isEditing: boolean;
  onAdd: () => void;
  onReorder: () => void;
  onDone: () => void;
}

function BackButtonListener({ onPress }: { onPress: () => void }): ReactNode {
  useAndroidBackButton(onPress);
  return null;
}

export function SortableTabHeader({
  title,
  addLabel,
  itemCount,
  isEditing,
  onAdd,
  onReorder,
  onDone,
}: SortableTabHeaderProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <TabHeader title={title}>
      {(isEditing || itemCount > 1) && (
        <Button
          label={isEditing ? 'Done' : 'Reorder'}
          variant={isEditing ? 'primary' : 'secondary'}
          isCompact
          onPress={isEditing ? onDone : onReorder}
        />
      )}
      <IconButton icon={Plus} label={addLabel} variant="primary" onPress={onAdd} />
      {isEditing && isFocused && <BackButtonListener onPress={onDone} />}
    </TabHeader>
  );
}
